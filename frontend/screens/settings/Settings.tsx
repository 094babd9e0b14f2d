import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '@nursing/shared/records';
import { Icon } from '@/components/Icon';
import { Screen, TopBar } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ConfirmSheet, Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { type IconName, TRACK_LABELS } from '@/constants/labels';
import { space, type Tone } from '@/constants/theme';
import { APP_VERSION } from '@/device/config';
import { catalog, findPack } from '@/queries/bank';
import { deleteAllData } from '@/queries/device-data';
import { useIsPro } from '@/queries/entitlement';
import { updateProfile, useProfile } from '@/queries/profile';
import { restorePro } from '@/queries/purchases';
import { NO_SPECIALTY, SpecialtyChoices, TrackChoices } from '../common/Choices';
import { openPaywall } from '../common/navigation';
import { Notices } from '../common/Notices';
import { openPage } from '../common/pages';
import { Reminder } from './Reminder';

interface SettingProps {
  label?: string;
  value: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onPress: () => void;
}

function Setting({
  label,
  value,
  detail,
  icon = 'chevron-forward',
  tone = 'ink',
  onPress,
}: SettingProps): ReactElement {
  return (
    <Tap onPress={onPress} style={styles.setting}>
      <Column gap="xs" fill>
        {label && (
          <Text face="caption" tone="faint">
            {label}
          </Text>
        )}
        <Text tone={tone}>{value}</Text>
        {detail && (
          <Text face="small" tone="soft">
            {detail}
          </Text>
        )}
      </Column>
      <Icon name={icon} tone="faint" />
    </Tap>
  );
}

export function Settings(): ReactElement {
  const { track, specialty } = useProfile();
  const isPro = useIsPro();
  const [sheet, setSheet] = useState<'track' | 'specialty' | 'notices' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const change = (changes: Partial<Profile>): void => void updateProfile(changes).then(close);

  return (
    <Screen header={<TopBar title="Settings" />}>
      <Section title="Profile">
        <Setting
          label="Track"
          value={TRACK_LABELS[track].name}
          detail={TRACK_LABELS[track].panelsLookFor}
          onPress={() => setSheet('track')}
        />
        <Setting
          label="Specialty"
          value={findPack(specialty)?.title ?? NO_SPECIALTY}
          onPress={() => setSheet('specialty')}
        />
      </Section>
      <Section title="Reminder">
        <Reminder />
      </Section>
      <Section title="Pro">
        <Setting
          label="Plan"
          value={isPro ? 'Pro unlocked' : 'Free'}
          tone={isPro ? 'gold' : 'ink'}
          onPress={() => openPaywall()}
        />
        <Setting value="Restore purchase" icon="refresh" onPress={() => void restorePro()} />
      </Section>
      <Section title="About">
        <Setting value="Disclaimer" onPress={() => setSheet('notices')} />
        <Setting value="Privacy policy" icon="open-outline" onPress={() => void openPage('privacy')} />
        <Setting value="Terms" icon="open-outline" onPress={() => void openPage('terms')} />
        <Setting value="Delete all data" tone="red" icon="trash-outline" onPress={() => setSheet('delete')} />
        <Text face="caption" tone="faint">
          Version {APP_VERSION} · question bank {catalog.version}
        </Text>
      </Section>
      {sheet === 'track' && (
        <Sheet title="Track" onClose={close}>
          <TrackChoices value={track} onChoose={(value) => change({ track: value })} />
        </Sheet>
      )}
      {sheet === 'specialty' && (
        <Sheet title="Specialty" onClose={close}>
          <SpecialtyChoices value={specialty} onChoose={(value) => change({ specialty: value })} />
        </Sheet>
      )}
      {sheet === 'notices' && (
        <Sheet title="Disclaimer" onClose={close}>
          <Notices />
        </Sheet>
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          destructive
          title="Delete all data?"
          message="Your kept answers, drafts, feedback, stories, saved questions, streak and reminder will be gone for good. Your purchase and the count of reviews used stay."
          confirm="Delete everything"
          onConfirm={() => void deleteAllData()}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ setting: { flexDirection: 'row', alignItems: 'center', gap: space.row } });
