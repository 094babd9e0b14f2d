import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { previousGraded } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button, TextButton } from '@/components/Button';
import { ScoreRing } from '@/components/Ring';
import { Screen, TopBar } from '@/components/Screen';
import { Bullets, Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { plural } from '@/constants/labels';
import { bandOf } from '@/constants/theme';
import { draftFrom, useAttemptsAt } from '@/queries/attempts';
import { askForRatingOnce } from '@/queries/profile';
import { Criteria } from '../common/Criteria';
import { editorHref } from '../common/navigation';
import { ReviewsLeft } from '../common/ReviewsLeft';
import { DailyCredit, FlagButton } from './parts';
import { ReportSheet } from './ReportSheet';
import { Rewrite } from './Rewrite';

const GOOD_RESULT = 80;
const READ_BEFORE_RATING_MS = 4000;

function ChangeSinceLast({ attempt, score }: { attempt: Attempt; score: number }): ReactElement | null {
  const before = previousGraded(useAttemptsAt(attempt.questionId), attempt)?.score ?? null;
  if (before === null) return null;
  if (score === before) return <Badge label="Same as your last attempt" icon="remove" />;
  const since = `${plural(Math.abs(score - before), 'point')} since your last attempt`;
  return score > before ? (
    <Badge label={`Up ${since}`} icon="trending-up" tone="green" />
  ) : (
    <Badge label={`Down ${since}`} icon="trending-down" tone="orange" />
  );
}

export function Feedback({ attempt, score }: { attempt: Attempt; score: number }): ReactElement {
  const { prompt, text, safetyConcern, worked, improve, rewrite } = attempt;
  const [isReporting, setIsReporting] = useState(false);
  const editAsNew = (start: string): void =>
    router.navigate(editorHref(attempt.questionId, draftFrom(attempt, start)));

  useEffect(() => {
    if (score < GOOD_RESULT) return;
    const timer = setTimeout(() => void askForRatingOnce(), READ_BEFORE_RATING_MS);
    return () => clearTimeout(timer);
  }, [score]);

  return (
    <Screen
      header={
        <TopBar title="Feedback">
          <FlagButton attempt={attempt} />
        </TopBar>
      }
      footer={<Button main label="Retry" icon="refresh" onPress={() => editAsNew(text)} />}
    >
      {safetyConcern && <Banner tone="red" icon="warning" title="Safety concern" message={safetyConcern} />}
      <Column centered>
        <Text face="small" tone="soft" centered>
          {prompt}
        </Text>
        <ScoreRing label="Score" score={score} {...bandOf(score)} />
        <Column gap="xs" centered>
          <ChangeSinceLast attempt={attempt} score={score} />
          <DailyCredit questionId={attempt.questionId} />
          <ReviewsLeft centered />
        </Column>
      </Column>
      <Section title="How it scored">
        <Criteria rubric={attempt.rubric} scores={attempt.criterionScores} />
      </Section>
      <Section title="What worked" icon="checkmark-circle" tone="green">
        {worked.length > 0 ? (
          <Bullets items={worked} tone="green" />
        ) : (
          <Text tone="soft">Nothing here earned credit yet. Start with the first step below.</Text>
        )}
      </Section>
      <Section title="What to improve" icon="trending-up">
        {improve.length > 0 ? (
          <Bullets items={improve} />
        ) : (
          <Text tone="soft">The coach found no gap against this rubric.</Text>
        )}
      </Section>
      {rewrite && (
        <Section title="A stronger version" icon="sparkles">
          <Rewrite answer={text} rewrite={rewrite} />
          <Button
            label="Save rewrite as new attempt"
            icon="duplicate-outline"
            onPress={() => editAsNew(rewrite)}
          />
        </Section>
      )}
      <Column gap="xs" centered>
        <Text face="caption" tone="soft" centered>
          AI feedback can be wrong and can miss an unsafe step. It describes this answer, and predicts no
          hiring decision.
        </Text>
        <TextButton label="Report this feedback" onPress={() => setIsReporting(true)} />
      </Column>
      {isReporting && <ReportSheet attempt={attempt} onClose={() => setIsReporting(false)} />}
    </Screen>
  );
}
