import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDrafts } from '@/queries/kept';
import { editorHref } from '../common/navigation';

/** Opens the editor. Where a draft is waiting, she chooses between it and a new one. */
export function PracticeButton({ questionId }: { questionId: string }): ReactElement {
  const draft = useDrafts().find((attempt) => attempt.questionId === questionId && attempt.source !== 'mock');
  const [isAsking, setIsAsking] = useState(false);

  function open(attemptId?: string): void {
    setIsAsking(false);
    router.navigate(editorHref(questionId, attemptId));
  }

  return (
    <>
      <Button main label="Practice" onPress={() => (draft ? setIsAsking(true) : open())} />
      {isAsking && draft && (
        <Sheet title="You have a draft" onClose={() => setIsAsking(false)}>
          <Card compact>
            <Text face="small" numberOfLines={4}>
              {draft.text}
            </Text>
          </Card>
          <Button main label="Continue" onPress={() => open(draft.id)} />
          <Button label="Start fresh" onPress={() => open()} />
          <Text face="caption" tone="soft" centered>
            If you start fresh, this draft stays under Your attempts.
          </Text>
        </Sheet>
      )}
    </>
  );
}
