import { createHash } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { CACHE_DIRECTORY } from '../../model-file/obtain';

/** Where a first start leaves work for later ones. None of it comes from a user. */
export const savedFile = (key: unknown): string =>
  path.join(CACHE_DIRECTORY, 'starts', createHash('sha256').update(JSON.stringify(key)).digest('hex'));

export async function save(file: string, write: (to: string) => Promise<unknown>): Promise<void> {
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await write(`${file}.${process.pid}`);
    await rename(`${file}.${process.pid}`, file);
  } catch {
    // A read-only cache only makes the next start as slow as this one.
  }
}
