import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import type { Attempt } from '@nursing/shared/records';
import { REPORT_REASONS, type ReportReason } from '@nursing/shared/report';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { APP_VERSION, REPORT_EMAIL } from '@/device/config';
import { useReport } from '@/queries/report';
import { showToast } from '@/queries/toast';

const REASONS = Object.keys(REPORT_REASONS) as ReportReason[];

interface Props {
  attempt: Attempt;
  onClose: () => void;
}

function mailBody({ prompt, score, safetyConcern, worked, improve, rewrite }: Attempt): string {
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

function MailDetails({ attempt, subject, onClose }: Props & { subject: string }): ReactElement {
  const body = mailBody(attempt);

  async function openDraft(): Promise<void> {
    onClose();
    try {
      await openURL(
        `mailto:${REPORT_EMAIL}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
      );
    } catch {
      showToast(`No mail app could be opened. Write to ${REPORT_EMAIL}.`, 'error');
    }
  }

  return (
    <>
      <Text tone="soft">
        To tell us more, you can mail the draft below to {REPORT_EMAIL}. It quotes parts of your answer, and
        you can edit it first.
      </Text>
      <Button label="Open mail draft" icon="mail-outline" onPress={() => void openDraft()} />
      <Card compact>
        <Text face="small" selectable>
          {body}
        </Text>
      </Card>
    </>
  );
}

export function ReportSheet({ attempt, onClose }: Props): ReactElement {
  const [reason, setReason] = useState<ReportReason>();
  const report = useReport();

  if (report.isSuccess) {
    return (
      <Sheet
        title="Report sent"
        onClose={onClose}
        footer={<Button main label="Done" icon="checkmark" onPress={onClose} />}
      >
        <Text>Thank you for telling us.</Text>
        {REPORT_EMAIL && (
          <MailDetails
            attempt={attempt}
            subject={REPORT_REASONS[report.variables.reason]}
            onClose={onClose}
          />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Report this feedback"
      onClose={onClose}
      footer={
        <>
          {report.isError && (
            <Banner
              tone="red"
              icon="alert-circle-outline"
              message="The report wasn't sent. Check your connection and try again."
            />
          )}
          <Button
            main
            label="Send report"
            disabled={!reason || report.isPending}
            onPress={() => reason && report.mutate({ questionId: attempt.questionId, reason })}
          />
        </>
      }
    >
      <Text tone="soft">We get the reason and which question it was. None of your words are sent.</Text>
      <Column role="radiogroup" aria-label="Reason" gap="sm">
        {REASONS.map((value) => (
          <Row
            key={value}
            title={REPORT_REASONS[value]}
            chosen={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
