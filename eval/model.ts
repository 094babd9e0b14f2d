import { obtainModel } from '../backend/src/services/model-file/obtain';

export const NEVER = new AbortController().signal;

/** The file that `npm start` would run under the same settings. */
export function modelFile(): Promise<string> {
  return obtainModel(process.env.MODEL || undefined, {
    signal: NEVER,
    onProgress: ({ step, percent }) => process.stderr.write(`\r${step}: ${percent}% `),
  });
}
