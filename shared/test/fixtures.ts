import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { compileBank } from '../../content/build/compile';
import { newAttempt } from '../src/attempts';
import { TRACKS } from '../src/bank';

export const { bank } = compileBank(fileURLToPath(new URL('../../content', import.meta.url)));

export const audiences = fc.record({
  track: fc.constantFrom(...TRACKS),
  specialty: fc.constantFrom(null, ...bank.packs.map(({ specialty }) => specialty)),
});

export const byId = (id) => bank.questions.find((question) => question.id === id);

export const attemptAt = (questionId, changes = {}) => ({
  ...newAttempt(`${questionId}-attempt`, byId(questionId), 'practice', new Date('2027-01-06T12:00:00Z')),
  ...changes,
});

export const graded = (questionId, score, changes = {}) =>
  attemptAt(questionId, { status: 'graded', score, ...changes });
