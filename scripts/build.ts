import { buildServer } from './build-server';
import { buildIfChanged } from './build-step';
import { compressFolder } from './compress';
import { run } from './run';

const COMMON = ['shared/src', 'package-lock.json'];

await buildIfChanged(
  {
    inputs: ['content', ...COMMON],
    output: 'frontend/assets/question-bank.json',
    stamp: '.cache/build/content',
  },
  () => run('npm run content'),
);

await buildIfChanged(
  {
    inputs: ['frontend', 'package.json', ...COMMON],
    settings: Object.entries(process.env)
      .filter(([name]) => /^(?:(?:EXPO_PUBLIC|APP|REPORT|PRO)_|MODEL_PROVIDER$)/.test(name))
      .sort(),
    output: 'dist/web',
    stamp: '.cache/build/web',
  },
  async () => {
    run('npm run build:web -w frontend');
    await compressFolder('dist/web');
  },
);

await buildServer({ main: 'backend/src/main.ts', preview: 'backend/src/preview.ts' }, 'dist/server');
