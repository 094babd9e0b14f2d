import { spawnSync } from 'node:child_process';

export function succeeds(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0;
}

/** Ends this process too if the command fails. */
export function run(command: string): void {
  if (succeeds(command)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
