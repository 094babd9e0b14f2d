import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, vi } from 'vitest';
import { tempFolder } from '../backend/test/support/folders';
import { buildIfChanged } from './build-step';

it('builds again only after a change of input, settings or output, or a failure', async () => {
  const [source, target] = [tempFolder(), tempFolder()];
  const step = { inputs: [source], output: path.join(target, 'out'), stamp: path.join(target, 'stamp') };
  async function builds(settings = 'a') {
    const build = vi.fn(() => writeFileSync(step.output, 'built'));
    await buildIfChanged({ ...step, settings }, build);
    return build.mock.calls.length === 1;
  }

  expect([await builds(), await builds()]).toEqual([true, false]);
  writeFileSync(path.join(source, 'screen.test.ts'), 'new');
  expect(await builds()).toBe(false);
  writeFileSync(path.join(source, 'screen.ts'), 'new');
  await expect(buildIfChanged(step, () => Promise.reject(new Error('Broken')))).rejects.toThrow('Broken');
  expect(await builds()).toBe(true);
  rmSync(step.output);
  expect([await builds(), await builds('b'), await builds('b')]).toEqual([true, true, false]);
});
