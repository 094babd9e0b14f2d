import { Stack } from 'expo-router';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { createProfile } from '@/queries/profile';
import { answersSchema, type OnboardingAnswers } from './answers';

export function OnboardingStack(): ReactElement {
  return (
    <Formik<OnboardingAnswers>
      initialValues={{}}
      validationSchema={answersSchema}
      onSubmit={(answers) => createProfile(answersSchema.cast(answers))}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" />
      </Stack>
    </Formik>
  );
}
