import { createHash } from 'node:crypto';
import { constants, existsSync, statSync } from 'node:fs';
import { type FileHandle, mkdir, open, readdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { HubFile } from './repository';
import { ModelSetupError } from './setup-error';

/** A run of a file's bytes that can be made on its own, and comes out the same each time. */
export interface Piece {
  size: number;
  make(): Promise<Buffer>;
}

export interface Plan {
  /** Plans of one version make the same bytes. */
  version: string;
  pieces: Piece[];
}

/** About how much one piece reads. This bounds both the memory and the time for which the event loop is held. */
export const PIECE_BYTES = 8 * 1024 ** 2;
/** Left free, so that the ledger can still be written. */
const SPARE_BYTES = 100e6;

const sizeOnDisk = (file: string): number => statSync(file, { throwIfNoEntry: false })?.size ?? 0;
const sizeOfAll = (pieces: Piece[]): number => pieces.reduce((sum, { size }) => sum + size, 0);

/** Cuts `total` into runs of at most `most`. */
export function runsOf(total: number, most: number): { start: number; length: number }[] {
  return Array.from({ length: Math.ceil(total / most) }, (_, at) => ({
    start: at * most,
    length: Math.min(most, total - at * most),
  }));
}

export function planCopy(file: HubFile): Plan {
  const pieces = runsOf(file.size, PIECE_BYTES).map(({ start, length }): Piece => ({
    size: length,
    make: () => file.read(start, length),
  }));
  return { version: file.version, pieces };
}

async function removePartials(directory: string, kept?: string): Promise<void> {
  for (const name of await readdir(directory))
    if (/\.gguf\.\w+\.partial$/.test(name) && name !== kept)
      await rm(path.join(directory, name), { force: true });
}

async function checkRoom(directory: string, bytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(directory);
  const [needed, free] = [(bytes + SPARE_BYTES) / 1e9, (bavail * bsize) / 1e9];
  if (free < needed)
    throw new ModelSetupError(
      `The model needs ${needed.toFixed(2)} GB in ${directory}, where ${free.toFixed(2)} GB is free.`,
    );
}

async function writeDurably(file: FileHandle, bytes: Buffer, position: number): Promise<void> {
  for (let at = 0; at < bytes.length;)
    at += (await file.write(bytes, at, bytes.length - at, position + at)).bytesWritten;
  await file.datasync();
}

/**
 * Writes a plan's file, which gets the name `target` only when whole.
 *
 * Pieces are written in order, each at its own position, to a file named for the plan's version. That file's length
 * therefore says where to resume, and two servers need no lock: they write the same bytes to the same places.
 */
export async function assemble(
  { version, pieces }: Plan,
  target: string,
  { signal, onPercent }: { signal: AbortSignal; onPercent: (percent: number) => void },
): Promise<void> {
  const directory = path.dirname(target);
  const partial = `${target}.${createHash('sha256').update(version).digest('hex').slice(0, 16)}.partial`;
  await mkdir(directory, { recursive: true });
  await removePartials(directory, path.basename(partial));
  const [total, present] = [sizeOfAll(pieces), sizeOnDisk(partial)];
  await checkRoom(directory, total - present);

  // The last piece that is present is made again, since a power cut may have left its length without its bytes.
  let end = 0;
  const missing = pieces.filter(({ size }) => (end += size) >= present);
  let position = total - sizeOfAll(missing);
  const file = await open(partial, constants.O_WRONLY | constants.O_CREAT);
  try {
    for (const { make, size } of missing) {
      signal.throwIfAborted();
      if (existsSync(target)) break;
      await writeDurably(file, await make(), position);
      position += size;
      onPercent((100 * position) / total);
    }
  } finally {
    await file.close();
  }

  try {
    if (sizeOnDisk(partial) !== total)
      throw new ModelSetupError(`${partial} was removed while it was being written.`);
    await rename(partial, target);
  } catch (error) {
    // Another server may have finished first.
    if (!existsSync(target)) throw error;
  }
  await removePartials(directory);
}
