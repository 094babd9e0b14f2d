import { memo, type ReactElement } from 'react';
import type { QuestionSummary } from '@nursing/shared/bank';
import { Badge, ProBadge, ScoreBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CATEGORY_LABELS, TRACK_LABELS } from '@/constants/labels';
import { findPack } from '@/queries/bank';
import { openQuestion } from './navigation';

export function groupName({ category, packId }: QuestionSummary): string {
  return findPack(packId)?.title ?? CATEGORY_LABELS[category].full;
}

interface Props {
  question: QuestionSummary;
  best?: number;
  saved?: boolean;
  /** How a free user finds it: a free sample, today's question or part of a locked pack. */
  access?: 'sample' | 'daily' | 'locked';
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
