import type { ReactElement } from 'react';
import { scoreOf } from '@nursing/shared/kept';
import type { KeptAnswer } from '@nursing/shared/records';
import { speakingSeconds } from '@nursing/shared/text';
import { ScoreBadge } from '@/components/Badge';
import { Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { minutesAndSeconds } from '@/constants/labels';
import { formatDayOf } from '@/device/clock';
import { useAttempts } from '@/queries/attempts';

export function KeptFacts({ kept }: { kept: KeptAnswer }): ReactElement {
  const score = scoreOf(kept, useAttempts());
  const rehearsed = kept.rehearsedAt ? `Rehearsed ${formatDayOf(kept.rehearsedAt)}` : 'Not rehearsed yet';
  return (
    <Line spread wrap gap="xs">
      <Text face="caption" tone="soft">
        {`${minutesAndSeconds(speakingSeconds(kept.text))} spoken · ${rehearsed}`}
      </Text>
      {score !== null && <ScoreBadge score={score} />}
    </Line>
  );
}
