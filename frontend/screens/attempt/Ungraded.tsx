import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { selfScore } from '@nursing/shared/attempts';
import type { Attempt, Failure } from '@nursing/shared/records';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScoreRing } from '@/components/Ring';
import { Screen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { bandOf } from '@/constants/theme';
import { useLooksOffline } from '@/device/network';
import { restorePro } from '@/queries/purchases';
import { Criteria } from '../common/Criteria';
import { editorHref } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useSavedNote } from '../common/useSavedNote';
import { useSubmit } from '../common/useSubmit';
import { DailyCredit, FlagButton } from './parts';

const FAILURES: Record<Failure, { title: string; advice: string }> = {
  timeout: { title: 'The coach took too long', advice: 'No feedback came back in time.' },
  unreachable: { title: "The coach couldn't be reached", advice: 'Check your connection.' },
  server: { title: 'Something went wrong on our side', advice: 'Try again in a moment.' },
  unusable: {
    title: "The coach's reply couldn't be used",
    advice: "We'd rather show no grade than a wrong one.",
  },
  busy: { title: 'The coach is busy', advice: 'Try again in a minute.' },
  unavailable: { title: "The coach isn't available right now", advice: 'Try again a little later.' },
  receipt: { title: "Your purchase couldn't be confirmed", advice: 'Restore it, then retry.' },
  interrupted: { title: 'The app closed during the review', advice: 'Retry to get your feedback.' },
};

/** A failed, self-rated or returned attempt. Each keeps its text and can be sent. */
export function Ungraded({ attempt }: { attempt: Attempt }): ReactElement {
  const { submit, notice } = useSubmit(attempt.id);
  const savedNote = useSavedNote(attempt.id);
  const looksOffline = useLooksOffline();
  const failure = attempt.failure && FAILURES[attempt.failure];
  const ownScore = selfScore(attempt);

  return (
    <Screen
      header={
        <TopBar title={failure ? 'Review failed' : ownScore === null ? 'Draft' : 'Your self-check'}>
          <FlagButton attempt={attempt} />
        </TopBar>
      }
      footer={
        <>
          {notice}
          <Line spread>
            <ReviewsLeft />
            <TextButton
              icon="create-outline"
              label="Edit answer"
              onPress={() => router.replace(editorHref(attempt.questionId, attempt.id))}
            />
          </Line>
          <Button
            main
            label={failure ? 'Retry' : 'Send to AI'}
            icon={failure ? 'refresh' : undefined}
            dimmed={looksOffline}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {failure && (
        <EmptyState
          icon="alert-circle-outline"
          tone="gold"
          title={failure.title}
          message={`${failure.advice} This didn't use a review. ${savedNote}`}
        />
      )}
      {attempt.failure === 'receipt' && <Button label="Restore purchase" onPress={() => void restorePro()} />}
      {!failure && ownScore !== null && (
        <Column centered>
          <ScoreRing label="Self-rated" score={ownScore} {...bandOf(ownScore)} />
          <Text face="small" tone="soft">
            Your own rating, not the coach&apos;s
          </Text>
          <DailyCredit questionId={attempt.questionId} />
        </Column>
      )}
      <Card compact>
        <Text face="label">{attempt.prompt}</Text>
        <Text selectable>{attempt.text}</Text>
      </Card>
      {!failure && attempt.selfRating && <Criteria rubric={attempt.rubric} scores={attempt.selfRating} />}
    </Screen>
  );
}
