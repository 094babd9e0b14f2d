import { memo, type ReactElement } from 'react';
import type { Unlock } from '@nursing/shared/access';
import type { QuestionSummary } from '@nursing/shared/bank';
import { Badge, ScoreBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { findPack } from '@/queries/bank';
import { DailyBadge } from './DailyBadge';
import { openQuestion } from './navigation';

interface Props {
  question: QuestionSummary;
  best?: number;
  saved?: boolean;
  /** What opens its premium tabs. No row looks locked, since every Model is free. */
  unlock?: Unlock | null;
}

export const QuestionCard = memo(function QuestionCard({
  question,
  best,
  saved,
  unlock,
}: Props): ReactElement {
  const [onlyTrack] = question.tracks.length === 1 ? question.tracks : [];
  const note =
    findPack(question.packId)?.title ?? (onlyTrack && `Asked of ${TRACK_LABELS[onlyTrack].asPerson}`);
  return (
    <Card compact onPress={() => openQuestion(question.id)} testID={`question-${question.id}`}>
      <Line>
        <Column gap="sm" fill>
          <Text tone="ink">{question.prompt}</Text>
          {(note || (unlock && unlock !== 'pro') || saved || best !== undefined) && (
            <Line gap="row" wrap>
              {best !== undefined && <ScoreBadge score={best} />}
              {note && <Badge label={note} />}
              {unlock === 'sample' && <Badge label="Free sample" tone="green" />}
              {unlock === 'daily' && <DailyBadge questionId={question.id} />}
              {saved && <Badge label="Saved" icon="bookmark" tone="lilac" />}
            </Line>
          )}
        </Column>
        <Icon name="chevron-forward" tone="faint" />
      </Line>
    </Card>
  );
});
