import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';

const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65534;

const bin = [
  ...(existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => path.join(DEBIAN, version, 'bin')) : []),
  ...(process.env.PATH ?? '').split(path.delimiter),
].find((folder) => existsSync(path.join(folder, 'postgres')));

export const noPostgres = bin === undefined;
if (noPostgres) {
  if (process.env.CI === 'true') throw new Error('PostgreSQL is not installed, and CI must test on it.');
  process.stderr.write('\n*** SKIPPED: the PostgreSQL tests, since PostgreSQL is not installed. ***\n\n');
}

/** A throwaway cluster for this test file. It listens only on a socket in its own folder. */
export function useCluster() {
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  let folder = '';
  const run = (tool: string, ...args: string[]) =>
    execFileSync(path.join(bin!, tool), args, { ...user, cwd: folder, env: { LC_ALL: 'C' }, stdio: 'pipe' });

  const cluster = {
    start: () =>
      run('pg_ctl', 'start', '-D', 'data', '-l', 'log', '-o', `-h '' -k ${folder} -p 5432 -c fsync=off`),
    crash: () => run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate'),
    /** The URL of a new, empty database. */
    createDatabase() {
      const name = randomUUID();
      run('createdb', '-h', folder, '-p', '5432', '-U', 'test', name);
      return `postgres://test@localhost:5432/${name}?host=${folder}`;
    },
  };

  if (noPostgres) return cluster;
  beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'nursing-pg-'));
    if (user) chownSync(folder, NOBODY, NOBODY);
    run('initdb', '-D', 'data', '-U', 'test', '-A', 'trust', '--no-sync');
    cluster.start();
  }, 120_000);
  afterAll(() => {
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) cluster.crash();
    rmSync(folder, { recursive: true, force: true });
  }, 60_000);
  return cluster;
}
