import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Criterion } from '@nursing/shared/bank';
import type { Attempt } from '@nursing/shared/records';
import { overallScore } from '@nursing/shared/rubric';
import { type Ticks, ticksOf, withTickTurned } from '@nursing/shared/ticks';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { accent, color, radius, space } from '@/constants/theme';
import { rateAttempt } from '@/queries/attempts';
import { CriterionName } from './CriterionName';

interface Props {
  rubric: readonly Criterion[];
  ticks: Ticks;
}

export function TickList({
  rubric,
  ticks,
  onChange,
}: Props & { onChange: (ticks: Ticks) => void }): ReactElement {
  return (
    <Column gap="md">
      {rubric.map((criterion, place) => (
        <Column key={criterion.id} role="group" aria-label={criterion.label} gap="sm">
          <CriterionName criterion={criterion} />
          {ticks[place]?.points.map(({ text, verdict }, index) => {
            const isMade = verdict === 'made';
            return (
              <Tap
                key={index}
                role="checkbox"
                aria-checked={isMade}
                onPress={() => onChange(withTickTurned(ticks, criterion.id, index))}
                style={[styles.tick, isMade && styles.made]}
              >
                <Icon
                  name={isMade ? 'checkbox' : 'square-outline'}
                  tone={isMade ? 'lilac' : 'soft'}
                  size={22}
                />
                <Text face="small">{text}</Text>
              </Tap>
            );
          })}
        </Column>
      ))}
    </Column>
  );
}

export function TickScore({ rubric, ticks }: Props): ReactElement {
  const points = ticks.flatMap((criterion) => criterion.points);
  const made = points.filter(({ verdict }) => verdict === 'made');
  return (
    <Text face="label" centered testID="tick-score">
      {`${made.length} of ${points.length} points made`}
      {made.length > 0 && ` · ${overallScore(rubric, ticks)} out of 100`}
    </Text>
  );
}

/** An attempt's self-check, saved at each tick. */
export function PointTicks({ attempt }: { attempt: Attempt }): ReactElement {
  const ticks = ticksOf(attempt);
  return (
    <Column>
      <TickList rubric={attempt.rubric} ticks={ticks} onChange={(next) => void rateAttempt(attempt, next)} />
      <TickScore rubric={attempt.rubric} ticks={ticks} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.row,
    paddingVertical: 6,
    paddingHorizontal: space.row,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: color.field,
  },
  made: accent,
});
