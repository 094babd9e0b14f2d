import { Stack } from 'expo-router';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { type InferType, object, string } from 'yup';
import { TRACKS } from '@nursing/shared/bank';
import { createProfile } from '@/queries/profile';

const schema = object({
  disclaimerAcceptedAt: string().required(),
  track: string().required().oneOf(TRACKS),
  specialty: string().nullable().defined(),
});

export type OnboardingAnswers = Partial<InferType<typeof schema>>;

export function OnboardingStack(): ReactElement {
  return (
    <Formik<OnboardingAnswers>
      initialValues={{}}
      validationSchema={schema}
      onSubmit={(answers) => createProfile(schema.cast(answers))}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="welcome" />
      </Stack>
    </Formik>
  );
}
