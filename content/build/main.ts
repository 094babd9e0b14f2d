import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { catalogOf } from '@nursing/shared/bank';
import { compileBank } from './compile';

const ASSETS = new URL('../../frontend/assets/', import.meta.url);
const [filter = ''] = process.argv.slice(2);
const { bank, mistakes } = compileBank(fileURLToPath(new URL('..', import.meta.url)));

if (mistakes.length === 0) {
  writeFileSync(new URL('question-bank.json', ASSETS), JSON.stringify(bank));
  writeFileSync(new URL('question-catalog.json', ASSETS), JSON.stringify(catalogOf(bank)));
  console.log(
    `Question bank ${bank.version}: ${bank.questions.length} questions, ${bank.packs.length} packs.`,
  );
} else {
  const shown = mistakes.filter((mistake) => mistake.includes(filter));
  for (const mistake of shown) console.error(`content/${mistake}`);
  console.error(`The bank was not built. Mistakes: ${shown.length} shown, ${mistakes.length} in all.`);
  process.exitCode = 1;
}
