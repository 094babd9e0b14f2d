import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import mark from '@/assets/images/splash.png';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';

export function Welcome(): ReactElement {
  return (
    <Screen footer={<Button main label="Get started" onPress={() => router.navigate('/agree')} />}>
      <Column gap="gutter" centered style={styles.middle}>
        <Image source={mark} alt="" style={styles.mark} />
        <Heading level={1} centered>
          Nursing Interview{'\n'}
          <Text face="title" tone="purple" style={styles.accent}>
            Practice
          </Text>
        </Heading>
        <Text tone="soft" centered>
          Answer a real panel question. See what earned points, what was missing, and a stronger way to say
          it.
        </Text>
        <Text face="small" tone="faint" centered>
          No account. No ads.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  mark: { width: 120, height: 120 },
  accent: { fontSize: 44, lineHeight: 52 },
});
