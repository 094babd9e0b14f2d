import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { JUDGING } from '../../backend/src/services/coach/embedded/checks';
import type { Check, Page, Sighting } from '../../backend/src/services/coach/embedded/page';
import { CACHE_DIRECTORY } from '../../backend/src/services/model-file/obtain';
import { NEVER } from '../model';

export interface Sightings {
  has(check: Check): boolean;
  get(check: Check): Sighting;
  look(check: Check, page: Page): Promise<Sighting>;
}

export const digest = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 24);

/** What one model file has computed for each check, kept on disk as it comes. */
export function sightingsOf(modelPath: string): Sightings {
  const stamp = [statSync(modelPath).size, JUDGING.task, JUDGING.examples];
  const folder = path.join(CACHE_DIRECTORY, 'sightings', digest(stamp));
  mkdirSync(folder, { recursive: true });
  const fileOf = (check: Check): string => path.join(folder, digest(check));
  const has = (check: Check): boolean => existsSync(fileOf(check));
  const get = (check: Check): Sighting => deserialize(readFileSync(fileOf(check))) as Sighting;
  async function look(check: Check, page: Page): Promise<Sighting> {
    if (!has(check)) {
      writeFileSync(`${fileOf(check)}.part`, serialize(await page.look(check, NEVER)));
      renameSync(`${fileOf(check)}.part`, fileOf(check));
    }
    return get(check);
  }
  return { has, get, look };
}
