import { Redirect, router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Screen, TopBar } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Heading, Text } from '@/components/Text';
import { size, space } from '@/constants/theme';
import { SpecialtyChoices, TrackChoices } from '../common/Choices';
import { Notices } from '../common/Notices';
import type { OnboardingAnswers } from './answers';

const STEPS = 3;

function Step({
  number,
  title,
  hint,
  children,
}: {
  number: number;
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen
      gap="gutter"
      header={
        <TopBar>
          <View style={styles.progress}>
            <Bar label="Setup progress" value={number} max={STEPS} />
          </View>
        </TopBar>
      }
    >
      <Column gap="sm" style={styles.title}>
        <Heading level={1} centered>
          {title}
        </Heading>
        {hint && (
          <Text tone="soft" centered>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Screen>
  );
}

export function AgreeStep(): ReactElement {
  const { setFieldValue } = useFormikContext<OnboardingAnswers>();
  async function agree(): Promise<void> {
    await setFieldValue('disclaimerAcceptedAt', new Date().toISOString());
    router.navigate('/track');
  }
  return (
    <Step number={1} title="Before you start">
      <Notices />
      {/* Not pinned: on a small phone, all three notices pass by on the way to it. */}
      <Column fill />
      <Button main label="I understand and agree" onPress={() => void agree()} />
    </Step>
  );
}

export function TrackStep(): ReactElement {
  const { values, setFieldValue } = useFormikContext<OnboardingAnswers>();
  if (!values.disclaimerAcceptedAt) return <Redirect href="/agree" />;
  return (
    <Step number={2} title="Where are you in nursing?" hint="Your questions and grading follow your track.">
      <TrackChoices
        value={values.track}
        onChoose={(track) => void setFieldValue('track', track).then(() => router.navigate('/specialty'))}
      />
    </Step>
  );
}

export function SpecialtyStep(): ReactElement {
  const { values, setFieldValue, submitForm } = useFormikContext<OnboardingAnswers>();
  if (!values.track) return <Redirect href="/agree" />;
  return (
    <Step number={3} title="Aiming for a specialty?" hint="Optional. You can change it in Settings.">
      <SpecialtyChoices
        value={values.specialty}
        onChoose={(specialty) => void setFieldValue('specialty', specialty).then(submitForm)}
      />
    </Step>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, marginLeft: space.row, marginRight: size.touch + space.md },
  title: { paddingVertical: space.sm },
});
