import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileBank } from './compile';

const OUTPUT = fileURLToPath(new URL('../../frontend/assets/question-bank.json', import.meta.url));
const [filter = ''] = process.argv.slice(2);
const { bank, mistakes } = compileBank(fileURLToPath(new URL('..', import.meta.url)));

if (mistakes.length === 0) {
  mkdirSync(path.dirname(OUTPUT), { recursive: true });
  writeFileSync(OUTPUT, JSON.stringify(bank));
  console.log(
    `Question bank ${bank.version}: ${bank.questions.length} questions, ${bank.packs.length} packs.`,
  );
} else {
  const shown = mistakes.filter((mistake) => mistake.includes(filter));
  for (const mistake of shown) console.error(`content/${mistake}`);
  console.error(`The bank was not built. Mistakes: ${shown.length} shown, ${mistakes.length} in all.`);
  process.exitCode = 1;
}
