import type { ReactElement } from 'react';
import type { KeptAnswer } from '@nursing/shared/records';
import { Badge } from '@/components/Badge';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { removeKept } from '@/queries/kept';
import { KeptFacts } from '../answers/KeptFacts';
import { ShareButton } from '../answers/ShareButton';
import { CardTools } from '../common/CardTools';
import { editCopy, KEPT } from '../common/navigation';

export function KeptAnswerCard({ kept }: { kept: KeptAnswer }): ReactElement {
  return (
    <Card compact accented testID="my-answer">
      <Badge label="My answer" icon="albums" tone="lilac" />
      <Text selectable>{kept.text}</Text>
      <KeptFacts kept={kept} />
      <CardTools>
        <TextButton
          label="Edit"
          hint="Edit my answer"
          icon="create-outline"
          onPress={() => editCopy(kept.questionId, KEPT)}
        />
        <ShareButton answers={[kept]} />
        <TextButton
          label="Remove"
          hint="Remove from My answers"
          icon="trash-outline"
          tone="soft"
          onPress={() => void removeKept(kept)}
        />
      </CardTools>
    </Card>
  );
}
