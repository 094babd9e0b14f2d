import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parse, stringify } from 'yaml';
import { modelFor, roleVersion, TRACKS } from '@nursing/shared/bank';
import { parseReviewRequest } from '@nursing/shared/review-request';
import { asksFor, readAnchors, rubricFor } from '@nursing/shared/rubric';
import { compileBank } from './compile';
import { toQuestion } from './question';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const { bank, mistakes } = compileBank(ROOT);
const count = (matches) => bank.questions.filter(matches).length;

describe('the shipped bank', () => {
  it('has no mistakes', () => {
    expect(mistakes).toEqual([]);
  });

  it.each(Object.entries({ common: 24, behavioral: 26, clinical: 22, ethics: 20, specialty: 48 }))(
    'has enough %s questions',
    (name, least) => {
      expect(count(({ category }) => category === name)).toBeGreaterThanOrEqual(least);
    },
  );

  it.each(TRACKS)(
    'gives the %s track six questions of its own, and a rubric that the route accepts',
    (track) => {
      expect(count(({ tracks }) => tracks.join() === track)).toBeGreaterThanOrEqual(6);
      const refused = bank.questions.filter((question) => {
        const body = {
          installId: crypto.randomUUID(),
          receipt: null,
          prompt: question.prompt,
          rubric: rubricFor(question, track),
          answer: modelFor(question, track),
        };
        return 'refusal' in parseReviewRequest(body);
      });
      expect(refused).toEqual([]);
    },
  );

  it("asks the higher levels for all of a new grad's points, and fails them on the same acts", () => {
    const lines = (question, track) =>
      rubricFor(question, track).flatMap(({ description }) => Object.values(readAnchors(description)).flat());
    for (const question of bank.questions) {
      for (const track of ['residency', 'experienced'])
        expect(lines(question, track)).toEqual(expect.arrayContaining(lines(question, 'newGrad')));
    }
  });

  it.each(TRACKS)(
    'has a plain question for each %s point, and a Model that is not the premium version',
    (track) => {
      for (const question of bank.questions) {
        expect(asksFor(question, track).map(({ id, asks }) => [id, asks.length])).toEqual(
          rubricFor(question, track).map(({ id, description }) => [id, readAnchors(description).ten.length]),
        );
        expect(modelFor(question, track)).not.toBe(roleVersion(question, track));
      }
    },
  );
});

function copyOfSources() {
  const root = mkdtempSync(path.join(tmpdir(), 'bank-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  cpSync(ROOT, root, { recursive: true });
  const file = (name) => path.join(root, `questions/${name}.yaml`);
  const edit = (name, change) => {
    const source = parse(readFileSync(file(name), 'utf8'));
    change(source);
    // As a Windows editor saves it.
    writeFileSync(file(name), `\uFEFF${stringify(source).replaceAll('\n', '\r\n')}`);
  };
  return { root, file, edit };
}

it('gives each track the common points and what its levels add, and its own Model if it has one', () => {
  const source = parse(readFileSync(path.join(ROOT, 'questions/clinical/patient-fall.yaml'), 'utf8'));
  const ten = (point) => [{ point, ask: `${point}?` }];
  source.models = { student: 'Her own.' };
  source.rubric = [
    {
      id: 'acts',
      label: 'Acts',
      weight: 1,
      ten: ten('Get help'),
      zero: 'Leaves',
      fails: ['Hiding it'],
      adds: {
        student: { fails: ['Moving her'] },
        licensed: { ten: ten('Assess') },
        experienced: { ten: ten('Lead') },
      },
    },
  ];
  const question = toQuestion('patient-fall', 'clinical', source);
  expect(TRACKS.map((track) => rubricFor(question, track)[0].description)).toEqual([
    '10: Get help. 0: Leaves. Fails outright: Hiding it; Moving her.',
    '10: Get help; Assess. 0: Leaves. Fails outright: Hiding it.',
    '10: Get help; Assess. 0: Leaves. Fails outright: Hiding it.',
    '10: Get help; Assess; Lead. 0: Leaves. Fails outright: Hiding it.',
  ]);
  expect(asksFor(question, 'experienced')).toEqual([
    { id: 'acts', label: 'Acts', asks: ['Get help?', 'Assess?', 'Lead?'] },
  ]);
  expect([modelFor(question, 'student'), modelFor(question, 'newGrad')]).toEqual(['Her own.', source.model]);
});

it('names the file and field of a mistake within a question', () => {
  const { root, file, edit } = copyOfSources();
  edit('behavioral/teamwork', (source) => (source.rubric[0].weight += 0.1));
  edit('behavioral/bad-news', (source) => (source.versions.student += ' She was in room 12.'));
  edit('behavioral/quick-decision', (source) => (source.model = 'Too short.'));
  edit('behavioral/precepting', (source) => (source.sharpr = 'A typo.'));
  writeFileSync(file('common/certifications'), 'prompt: [unclosed');
  expect(compileBank(root).mistakes).toEqual([
    'questions/behavioral/bad-news.yaml: versions.student: fails the privacy check at "room 12"',
    'questions/behavioral/precepting.yaml: top level: has an unknown field: sharpr',
    'questions/behavioral/quick-decision.yaml: model: has 2 words; it needs 110 to 200',
    'questions/behavioral/teamwork.yaml: rubric: the weights must sum to 1',
    expect.stringMatching(/^questions\/common\/certifications.yaml: .* at line 1/),
  ]);
});

it('names the mistakes that span files', () => {
  const { root, file, edit } = copyOfSources();
  edit('icu/icu-why', (source) => (source.sample = true));
  for (const name of ['ethics/bullying', 'ethics/social-media'])
    edit(name, (source) => (source.makeover.weak += ' This very sentence is used in two questions.'));
  renameSync(file('clinical/floating'), file('clinical/floating-around'));
  expect(compileBank(root).mistakes).toEqual([
    "released-ids.txt: floating-around: add this new question's id to the list",
    'released-ids.txt: floating: a released question may not be removed or renamed',
    'questions/icu: sample: exactly one question must be the sample',
    'paths.yaml: experienced: floating is not a question of this track',
    'questions/ethics/social-media.yaml: makeover.weak: "This very sentence is used in two questions." is also in questions/ethics/bullying.yaml',
  ]);
});
