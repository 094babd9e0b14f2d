import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { selfScore } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { Button, TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScoreRing } from '@/components/Ring';
import { Screen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { bandOf } from '@/constants/theme';
import { useLooksOffline } from '@/device/network';
import { Criteria } from '../common/Criteria';
import { DailyBadge } from '../common/DailyBadge';
import { KeepButton } from '../common/KeepButton';
import { editorHref, openSelfCheck } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { useSubmit } from '../common/useSubmit';
import { FailureNotice } from './FailureNotice';
import { FlagButton } from './FlagButton';

function titleOf({ failure, selfRating }: Attempt): string {
  if (failure) return failure === 'preparing' ? 'Your answer' : 'Review failed';
  return selfRating ? 'Your self-check' : 'Draft';
}

/** A failed, self-rated or returned attempt. Each keeps its text and can be sent. */
export function Ungraded({ attempt }: { attempt: Attempt }): ReactElement {
  const { submit, notice } = useSubmit(attempt.id);
  const looksOffline = useLooksOffline();
  const { failure } = attempt;
  const ownScore = selfScore(attempt);

  return (
    <Screen
      gap="gutter"
      header={
        <TopBar title={titleOf(attempt)}>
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
      {failure && <FailureNotice attemptId={attempt.id} failure={failure} />}
      {ownScore !== null && (
        <Column centered>
          <ScoreRing small label="Self-rated" score={ownScore} {...bandOf(ownScore)} />
          <Text face="small" tone="soft">
            Your own rating, not the coach&apos;s
          </Text>
          <DailyBadge questionId={attempt.questionId} />
        </Column>
      )}
      <Line wrap>
        <KeepButton pill answer={attempt} label="Keep as my answer" />
        {ownScore !== null && (
          <Button grow icon="checkbox-outline" label="Rate again" onPress={() => openSelfCheck(attempt)} />
        )}
      </Line>
      {attempt.selfRating && <Criteria rubric={attempt.rubric} scores={attempt.selfRating} />}
      <Card compact>
        <Text face="label">{attempt.prompt}</Text>
        <Text selectable>{attempt.text}</Text>
      </Card>
    </Screen>
  );
}
