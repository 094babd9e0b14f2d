import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Track, TRACKS } from '@nursing/shared/bank';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Column, Line } from '@/components/Stack';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useShare } from '@/components/useShare';
import { packIcon, TRACK_LABELS } from '@/constants/labels';
import { accent, color, radius, space } from '@/constants/theme';
import { catalog } from '@/queries/bank';

interface Props<Value> {
  value: Value | undefined;
  onChoose: (value: Value) => void;
}

export function TrackChoices({ value, onChoose }: Props<Track>): ReactElement {
  return (
    <Column role="radiogroup" aria-label="Track">
      {TRACKS.map((track) => {
        const { name, icon, panelsLookFor } = TRACK_LABELS[track];
        return (
          <Row
            key={track}
            icon={icon}
            title={name}
            subtitle={panelsLookFor}
            chosen={track === value}
            onPress={() => onChoose(track)}
          />
        );
      })}
    </Column>
  );
}

export const NO_SPECIALTY = 'Not sure yet';

export function SpecialtyChoices({ value, onChoose }: Props<string | null>): ReactElement {
  const share = useShare(30);
  const choices = [
    ...catalog.packs.map(({ id, specialty, title }) => ({ specialty, title, icon: packIcon(id) })),
    { specialty: null, title: NO_SPECIALTY, icon: 'help-circle-outline' as const },
  ];
  return (
    <Line role="radiogroup" aria-label="Specialty" wrap style={styles.grid}>
      {choices.map(({ specialty, title, icon }) => {
        const chosen = specialty === value;
        return (
          <Tap
            key={title}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChoose(specialty)}
            style={[styles.tile, share, chosen && styles.chosen]}
          >
            <Icon name={icon} tone={chosen ? 'lilac' : 'body'} size={26} />
            <Text face="caption" tone={chosen ? 'lilac' : 'ink'} centered>
              {title}
            </Text>
          </Tap>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    gap: space.sm,
    minHeight: 100,
    paddingVertical: space.row,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: color.field,
  },
  chosen: accent,
});
