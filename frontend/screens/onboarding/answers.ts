import { type InferType, object, string } from 'yup';
import { TRACKS } from '@nursing/shared/bank';

export const answersSchema = object({
  disclaimerAcceptedAt: string().required(),
  track: string().required().oneOf(TRACKS),
  specialty: string().nullable().defined(),
});

export type OnboardingAnswers = Partial<InferType<typeof answersSchema>>;
