import { memo, type ReactElement } from 'react';
import type { KeptAnswer } from '@nursing/shared/records';
import { splitSentences } from '@nursing/shared/sentences';
import { TextButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { CardTools } from '../common/CardTools';
import { openQuestion, openRehearsal } from '../common/navigation';
import { KeptFacts } from './KeptFacts';
import { ShareButton } from './ShareButton';

export const KeptCard = memo(function KeptCard({ kept }: { kept: KeptAnswer }): ReactElement {
  return (
    <Card compact testID="kept">
      <Tap onPress={() => openQuestion(kept.questionId)}>
        <Line>
          <Column gap="xs" fill>
            <Text face="strong">{kept.prompt}</Text>
            <Text face="small" numberOfLines={2}>
              {splitSentences(kept.text)[0]}
            </Text>
          </Column>
          <Icon name="chevron-forward" tone="faint" />
        </Line>
      </Tap>
      <KeptFacts kept={kept} />
      <CardTools>
        <TextButton
          label="Rehearse"
          icon="play-circle-outline"
          onPress={() => openRehearsal(kept.questionId)}
        />
        <ShareButton answers={[kept]} />
      </CardTools>
    </Card>
  );
});
