import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import type { Criterion } from '@nursing/shared/bank';
import type { Attempt } from '@nursing/shared/records';
import { overallScore, readAnchors } from '@nursing/shared/rubric';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { goBack, Screen, TopBar } from '@/components/Screen';
import { Column, Line } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { attempts, rateAttempt } from '@/queries/attempts';
import { useCanSelfRate } from '@/queries/daily';
import { WhatEarnsTen } from '../common/Criteria';
import { Missing } from '../common/Missing';
import { ProOnly } from '../common/ProOnly';

const SCALE = Array.from({ length: 11 }, (_, score) => score);

function Rating({
  criterion,
  score,
  onRate,
}: {
  criterion: Criterion;
  score: number | undefined;
  onRate: (score: number) => void;
}): ReactElement {
  const { zero } = readAnchors(criterion.description);
  return (
    <Column gap="sm">
      <Heading face="row">{criterion.label}</Heading>
      <WhatEarnsTen criterion={criterion} />
      <Text face="small" tone="soft">
        {zero && `For a 0: ${zero}.`}
      </Text>
      <Line role="radiogroup" aria-label={criterion.label} wrap gap="xs">
        {SCALE.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={String(value)}
            on={value === score}
            onPress={() => onRate(value)}
          />
        ))}
      </Line>
    </Column>
  );
}

function Form({ attempt, fromEditor }: { attempt: Attempt; fromEditor: boolean }): ReactElement {
  const [scores, setScores] = useState(attempt.selfRating ?? []);
  const canSelfRate = useCanSelfRate(attempt);
  if (!canSelfRate)
    return (
      <ProOnly
        title="Self-check"
        message="Self-rating is free on today's question and the samples. Pro opens it on every question."
      />
    );
  const isComplete = scores.length === attempt.rubric.length;

  async function save(): Promise<void> {
    if (!(await rateAttempt(attempt, scores))) return;
    goBack();
    if (fromEditor) router.replace(`/attempt/${attempt.id}`);
  }

  return (
    <Screen
      header={<TopBar title="Self-check" />}
      footer={
        <>
          <Text face="small" tone="soft" centered>
            {isComplete
              ? `Your rating: ${overallScore(attempt.rubric, scores)} out of 100`
              : `${scores.length} of ${attempt.rubric.length} rated. This uses no review.`}
          </Text>
          <Button
            main
            label="Save rating"
            icon="checkmark"
            disabled={!isComplete}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Card compact>
        <Text face="label">{attempt.prompt}</Text>
        <Text face="small">{attempt.text}</Text>
      </Card>
      {attempt.rubric.map((criterion) => (
        <Rating
          key={criterion.id}
          criterion={criterion}
          score={scores.find(({ criterionId }) => criterionId === criterion.id)?.score}
          onRate={(score) =>
            setScores([
              ...scores.filter(({ criterionId }) => criterionId !== criterion.id),
              { criterionId: criterion.id, score },
            ])
          }
        />
      ))}
    </Screen>
  );
}

export function SelfCheck(): ReactElement {
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const attempt = attempts.useOne(id);
  return attempt ? <Form attempt={attempt} fromEditor={from === 'editor'} /> : <Missing what="answer" />;
}
