import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import type { Attempt } from '@nursing/shared/records';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { APP_VERSION, REPORT_EMAIL } from '@/device/config';
import { showToast } from '@/queries/toast';

const SUBJECT = 'A problem with AI feedback';

function reportBody({ prompt, score, safetyConcern, worked, improve, rewrite }: Attempt): string {
  return [
    'What was wrong:',
    `Question: ${prompt}`,
    `Score: ${score}`,
    safetyConcern && `Safety concern: ${safetyConcern}`,
    `Worked: ${worked.join(' ')}`,
    `Improve: ${improve.join(' ')}`,
    `Rewrite: ${rewrite}`,
    `App version: ${APP_VERSION}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function ReportSheet({ attempt, onClose }: { attempt: Attempt; onClose: () => void }): ReactElement {
  const body = reportBody(attempt);

  async function openDraft(): Promise<void> {
    onClose();
    try {
      await openURL(
        `mailto:${REPORT_EMAIL}?subject=${encodeURIComponent(SUBJECT)}&body=${encodeURIComponent(body)}`,
      );
    } catch {
      showToast(`No mail app could be opened. Write to ${REPORT_EMAIL}.`, 'error');
    }
  }

  return (
    <Sheet title="Report this feedback" onClose={onClose}>
      <Text>
        {REPORT_EMAIL
          ? `This draft goes to ${REPORT_EMAIL}. It quotes parts of your answer, and you can edit it before you send it.`
          : 'This copy of the app has no report address. You can copy the report below for whoever runs it.'}
      </Text>
      {REPORT_EMAIL && (
        <Button main label="Open mail draft" icon="mail-outline" onPress={() => void openDraft()} />
      )}
      <Card compact>
        <Text face="small" selectable>
          {body}
        </Text>
      </Card>
    </Sheet>
  );
}
