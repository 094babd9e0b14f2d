import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse, YAMLError } from 'yaml';
import { type Schema, ValidationError } from 'yup';
import { type Bank, CATEGORIES, type Question } from '@nursing/shared/bank';
import { bankMistakes } from './bank-rules';
import { questionMistakes, toQuestion } from './question';
import { ID, packsSchema, pathsSchema, questionSchema, resumeSchema, scriptsSchema } from './schema';

const NO_PATHS: Bank['paths'] = { student: [], newGrad: [], residency: [], experienced: [] };

/** Compiles the sources in `root`. The bank is fit to ship only when there are no mistakes. */
export function compileBank(root: string): { bank: Bank; mistakes: string[] } {
  const mistakes: string[] = [];
  const readText = (file: string): string => readFileSync(path.join(root, file), 'utf8');

  function read<Value>(file: string, schema: Schema<Value>): Value | undefined {
    try {
      return schema.validateSync(parse(readText(file)), { strict: true, abortEarly: false });
    } catch (error) {
      if (error instanceof YAMLError) mistakes.push(`${file}: ${error.message.split('\n')[0]}`);
      else if (error instanceof ValidationError) {
        for (const { path: field, message } of error.inner) {
          mistakes.push(
            `${file}: ${field || 'top level'}: ${field ? message.replace(`${field} `, '') : message}`,
          );
        }
      } else throw error;
      return undefined;
    }
  }

  function readQuestion(relative: string): Question[] {
    const file = `questions/${relative.replaceAll(path.sep, '/')}`;
    const id = path.basename(relative, '.yaml');
    if (!ID.test(id))
      mistakes.push(`${file}: name: must be lower-case words joined by hyphens, ending in .yaml`);
    const source = read(file, questionSchema);
    if (!source) return [];
    const question = toQuestion(id, path.dirname(relative), source);
    mistakes.push(...questionMistakes(question).map((mistake) => `${file}: ${mistake}`));
    return [question];
  }

  const packs = read('packs.yaml', packsSchema) ?? [];
  const groups: string[] = [...CATEGORIES, ...packs.map(({ id }) => id)];
  const rank = ({ packId, category, isSample }: Question): number =>
    groups.indexOf(packId ?? category) * 2 + (isSample ? 0 : 1);
  const questions = readdirSync(path.join(root, 'questions'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.ya?ml$/.test(file))
    .sort()
    .flatMap(readQuestion)
    .sort((a, b) => rank(a) - rank(b));

  const content = {
    questions,
    packs: packs.map(({ id, title, why }) => ({
      id,
      title,
      whyId: why,
      specialty: id,
      isPremium: true,
      questionIds: questions.filter(({ packId }) => packId === id).map((question) => question.id),
    })),
    paths: read('paths.yaml', pathsSchema) ?? NO_PATHS,
    resumeTips: read('resume-tips.yaml', resumeSchema) ?? [],
    confidenceScripts: read('confidence-scripts.yaml', scriptsSchema) ?? [],
  };
  const bank = {
    version: createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 12),
    ...content,
  };
  // A file that did not load would be reported again as a missing question.
  if (mistakes.length === 0)
    mistakes.push(...bankMistakes(bank, readText('released-ids.txt').split(/\s+/).filter(Boolean)));
  return { bank, mistakes };
}
