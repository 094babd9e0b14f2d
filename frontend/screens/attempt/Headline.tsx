import type { ReactElement } from 'react';
import { previousGraded, shareRubric } from '@nursing/shared/attempts';
import type { Attempt } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ScoreRing } from '@/components/Ring';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useShare } from '@/components/useShare';
import { plural } from '@/constants/labels';
import { bandOf } from '@/constants/theme';
import { useAttemptsAt } from '@/queries/attempts';
import { DailyBadge } from '../common/DailyBadge';
import { KeepButton } from '../common/KeepButton';
import { ReviewsLeft } from '../common/ReviewsLeft';

interface Props {
  attempt: Attempt;
  score: number;
}

function ChangeSinceLast({ attempt, score }: Props): ReactElement | null {
  const last = previousGraded(useAttemptsAt(attempt.questionId), attempt);
  if (!last || last.score === null) return null;
  if (!shareRubric(last, attempt)) return <Badge label="New rubric, so not compared" />;
  if (score === last.score) return <Badge label="Same as last time" icon="remove" />;
  const since = `${plural(Math.abs(score - last.score), 'point')} since last time`;
  return score > last.score ? (
    <Badge label={`Up ${since}`} icon="trending-up" tone="green" />
  ) : (
    <Badge label={`Down ${since}`} icon="trending-down" tone="orange" />
  );
}

/** What she needs from the first screen of feedback: any safety concern, the score and the fix that matters most. */
export function Headline({ attempt, score }: Props): ReactElement {
  const { prompt, safetyConcern, improve } = attempt;
  const [fix] = improve;
  return (
    <Column>
      {safetyConcern && <Banner tone="red" icon="warning" title="Safety concern" message={safetyConcern} />}
      <Line gap="md" wrap>
        <ScoreRing small label="Score" score={score} {...bandOf(score)} />
        <Column gap="xs" style={useShare(45)}>
          <Text face="small" tone="soft" numberOfLines={3}>
            {prompt}
          </Text>
          <ChangeSinceLast attempt={attempt} score={score} />
          <DailyBadge questionId={attempt.questionId} />
        </Column>
      </Line>
      <Card compact accented testID="first-fix">
        <Badge label={fix ? 'Fix this first' : 'Nothing to fix'} icon="bulb" tone="lilac" />
        <Text tone="ink">{fix ?? 'The coach found no gap against this rubric.'}</Text>
      </Card>
      <Line spread wrap>
        <ReviewsLeft />
        {!safetyConcern && <KeepButton answer={attempt} label="Keep as it is" />}
      </Line>
    </Column>
  );
}
