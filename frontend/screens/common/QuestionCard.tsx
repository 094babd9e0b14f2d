import { memo, type ReactElement } from 'react';
import type { QuestionSummary } from '@nursing/shared/bank';
import { Badge, ProBadge, ScoreBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TRACK_LABELS } from '@/constants/labels';
import { findPack } from '@/queries/bank';
import { openQuestion } from './navigation';

/** How a free user finds a question: as a free sample, as today's or in a locked pack. */
export type Access = 'sample' | 'daily' | 'locked';

interface Props {
  question: QuestionSummary;
  best?: number;
  saved?: boolean;
  access?: Access;
}

export const QuestionCard = memo(function QuestionCard({
  question,
  best,
  saved,
  access,
}: Props): ReactElement {
  const [onlyTrack] = question.tracks.length === 1 ? question.tracks : [];
  const note =
    findPack(question.packId)?.title ?? (onlyTrack && `Asked of ${TRACK_LABELS[onlyTrack].asPerson}`);
  return (
    <Card compact onPress={() => openQuestion(question.id)} testID={`question-${question.id}`}>
      <Line>
        <Column gap="sm" fill>
          <Text tone="ink">{question.prompt}</Text>
          {(note || access || saved || best !== undefined) && (
            <Line gap="row" wrap>
              {best !== undefined && <ScoreBadge score={best} />}
              {note && <Badge label={note} />}
              {access === 'locked' && <ProBadge />}
              {access === 'sample' && <Badge label="Free sample" tone="green" />}
              {access === 'daily' && <Badge label="Today's question" tone="lilac" />}
              {saved && <Badge label="Saved" icon="bookmark" tone="lilac" />}
            </Line>
          )}
        </Column>
        <Icon name="chevron-forward" tone="faint" />
      </Line>
    </Card>
  );
});
