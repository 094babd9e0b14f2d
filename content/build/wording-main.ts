import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileBank } from './compile';
import { learnWording, readExamples } from './wording';

const CONTENT = path.join(import.meta.dirname, '..');
const ASSETS = path.join(CONTENT, '../backend/assets');

const learnt = learnWording(readExamples(path.join(CONTENT, 'wording')), compileBank(CONTENT).bank.questions);
mkdirSync(ASSETS, { recursive: true });
writeFileSync(path.join(ASSETS, 'wording.json'), JSON.stringify(learnt));
console.log(`The coach's wording: ${learnt.weights.length} weights, ${learnt.words.length} known words.`);
