import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProBadge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useShare } from '@/components/useShare';
import type { IconName } from '@/constants/labels';
import { color, radius, space } from '@/constants/theme';
import { useIsPro } from '@/queries/entitlement';
import { useKeptAnswers } from '@/queries/kept';
import { useActiveMock } from '@/queries/mocks';
import { useUnanswered } from '../answers/FirstTen';
import { openMyAnswers, openPaywall } from '../common/navigation';

interface Shortcut {
  title: string;
  icon: IconName;
  href: string;
  pro?: boolean;
}

const TILES: Shortcut[] = [
  { title: 'Question Library', icon: 'library-outline', href: '/library' },
  { title: 'Mock Session', icon: 'timer-outline', href: '/mock', pro: true },
  { title: 'STAR Stories', icon: 'star-outline', href: '/stories' },
  { title: 'Saved', icon: 'bookmark-outline', href: '/saved' },
];
const GUIDES: Shortcut[] = [
  { title: 'Resume Tips', icon: 'document-text-outline', href: '/resume-tips' },
  { title: 'Confidence Scripts', icon: 'chatbox-outline', href: '/confidence-scripts', pro: true },
];

function useShortcut({ href, pro = false }: Shortcut): { isLocked: boolean; open: () => void } {
  const isLocked = !useIsPro() && pro;
  return { isLocked, open: () => (isLocked ? openPaywall('locked', href) : router.navigate(href)) };
}

function Tile({ shortcut, note }: { shortcut: Shortcut; note?: string }): ReactElement {
  const { isLocked, open } = useShortcut(shortcut);
  const { title, icon } = shortcut;
  return (
    <Tap
      aria-label={isLocked ? `${title} Pro` : undefined}
      onPress={open}
      style={[styles.tile, useShare(20)]}
    >
      <Line gap="xs">
        <Icon name={icon} tone="lilac" size={22} />
        {isLocked && <Icon name="lock-closed" tone="gold" size={13} />}
      </Line>
      <Text face="caption" tone="ink" centered>
        {title.replace(' ', '\n')}
      </Text>
      {note && (
        <Text face="caption" tone="gold" centered>
          {note}
        </Text>
      )}
    </Tap>
  );
}

export function Shortcuts(): ReactElement {
  const mock = useActiveMock();
  return (
    <Line wrap style={styles.tiles}>
      {TILES.map((shortcut) => (
        <Tile
          key={shortcut.href}
          shortcut={shortcut}
          note={mock && shortcut.href === '/mock' ? 'In progress' : undefined}
        />
      ))}
    </Line>
  );
}

export function MyAnswersRow(): ReactElement {
  const kept = useKeptAnswers().length;
  const left = useUnanswered().length;
  const progress = left > 0 ? `${left} to go` : 'ready to rehearse';
  return (
    <Row
      title="My answers"
      icon="albums-outline"
      subtitle={kept > 0 ? `${kept} kept · ${progress}` : 'Your best, to rehearse'}
      onPress={openMyAnswers}
    />
  );
}

function Guide({ shortcut }: { shortcut: Shortcut }): ReactElement {
  const { isLocked, open } = useShortcut(shortcut);
  return (
    <Row title={shortcut.title} icon={shortcut.icon} trailing={isLocked && <ProBadge />} onPress={open} />
  );
}

export function Guides(): ReactElement {
  return (
    <Section title="Keep preparing">
      {GUIDES.map((shortcut) => (
        <Guide key={shortcut.href} shortcut={shortcut} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: space.row,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.field,
  },
});
