import { array, boolean, number, object, string, type InferType, type Schema, type StringSchema } from 'yup';
import { TRACKS, type Track } from '@nursing/shared/bank';
import { findIdentifiers } from '@nursing/shared/privacy';
import { LIMITS } from '@nursing/shared/review';
import { countWords } from '@nursing/shared/text';

export const ID = /^[a-z][a-z0-9]*(-[a-z0-9]+)*$/;
const UNKNOWN = 'has an unknown field: ${unknown}';

function words(min: number, max: number): StringSchema<string> {
  return string()
    .required()
    .test('words', (value: string | undefined, { createError }) => {
      if (value === undefined) return true;
      const count = countWords(value);
      return (
        (count >= min && count <= max) ||
        createError({ message: `has ${count} words; it needs ${min} to ${max}` })
      );
    })
    .test('privacy', (value = '', { createError }) => {
      const [found] = findIdentifiers(value);
      return !found || createError({ message: `fails the privacy check at "${found.words}"` });
    });
}

function perTrack<Field extends Schema>(field: Field): Record<Track, Field> {
  return { student: field, newGrad: field, residency: field, experienced: field };
}

const point = (max: number): StringSchema<string> =>
  words(2, max).matches(/^[^;]*[^.;]$/, 'must have no semicolon and no closing full stop');

const points = array(
  object({ point: point(16), ask: words(2, 16).matches(/\?["']?$/, 'must end in a question mark') })
    .noUnknown(UNKNOWN)
    .required(),
)
  .min(1)
  .max(3);
const fails = array(point(16).matches(/^\S+ing\b/, 'must start with an -ing verb')).max(2);

const addition = object({ ten: points, fails })
  .noUnknown(UNKNOWN)
  .optional()
  .test('adds', 'needs ten or fails', (level) => !level || Boolean(level.ten ?? level.fails));

const criterion = object({
  id: string().required().matches(ID, 'must be lower-case words joined by hyphens'),
  label: string().required().max(LIMITS.label),
  weight: number().required().moreThan(0).max(1),
  ten: points.required(),
  zero: point(18),
  fails,
  adds: object({ student: addition, licensed: addition, residency: addition, experienced: addition })
    .noUnknown(UNKNOWN)
    .optional(),
}).noUnknown(UNKNOWN);

const modelAnswer = words(110, 200);

export const questionSchema = object({
  prompt: words(3, 120).max(LIMITS.prompt),
  tracks: array(string().required().oneOf(TRACKS)).required().min(1),
  sample: boolean(),
  keywords: array(string().required()).required().min(4).max(12),
  setting: words(1, 5).optional(),
  model: modelAnswer,
  models: object(perTrack(modelAnswer.optional())).noUnknown(UNKNOWN).optional(),
  sharper: words(90, 200),
  sharperMove: words(4, 45),
  avoid: array(
    object({ trap: words(2, 45), panelHears: words(2, 45) })
      .noUnknown(UNKNOWN)
      .required(),
  )
    .required()
    .min(3),
  versions: object(perTrack(words(60, 130)))
    .noUnknown(UNKNOWN)
    .required(),
  makeover: object({ weak: words(25, 90), improved: words(60, 160) })
    .noUnknown(UNKNOWN)
    .required(),
  rubric: array(criterion.required()).required().min(3).max(5),
})
  .noUnknown(UNKNOWN)
  .required();
export type QuestionSource = InferType<typeof questionSchema>;

export const packsSchema = array(
  object({
    id: string().required().matches(ID),
    title: string().required(),
    why: string().required(),
  }).required(),
).required();

export const pathsSchema = object(perTrack(array(string().required()).required().min(25))).required();

export const resumeSchema = array(
  object({ title: words(1, 10), tips: array(words(5, 70)).required().min(3) }).required(),
)
  .required()
  .min(6);

export const scriptsSchema = array(
  object({ moment: words(2, 14), say: words(5, 70), why: words(5, 45) }).required(),
)
  .required()
  .min(10);
