import {
  type Bank,
  CLOSING_ID,
  OPENING_ID,
  type Question,
  roleVersion,
  TRACKS,
  WHY_SPECIALTY_ID,
} from '@nursing/shared/bank';
import { countWords, foldForSearch } from '@nursing/shared/text';

const SHORTEST_OWN_SENTENCE = 6;
const WHY_SPECIALTY_BY_STEP = 5;

const groupOf = ({ packId, category }: Question): string => packId ?? category;
const fileOf = (question: Question): string => `questions/${groupOf(question)}/${question.id}.yaml`;

function reusedSentences(questions: Question[]): string[] {
  const owners = new Map<string, Question>();
  return questions.flatMap((question) =>
    Object.entries({
      model: question.model,
      ...Object.fromEntries(
        Object.entries(question.trackModels ?? {}).map(([track, text]) => [`models.${track}`, text]),
      ),
      sharper: question.sharper,
      'makeover.weak': question.makeover.weak,
      'makeover.improved': question.makeover.improved,
      ...Object.fromEntries(TRACKS.map((track) => [`versions.${track}`, roleVersion(question, track)])),
    }).flatMap(([field, answer]) =>
      answer.split(/(?<=[.!?]["']?)\s+/).flatMap((sentence) => {
        if (countWords(sentence) < SHORTEST_OWN_SENTENCE) return [];
        const key = foldForSearch(sentence).replace(/[^a-z\d ]/g, '');
        const owner = owners.get(key) ?? question;
        owners.set(key, owner);
        return owner === question
          ? []
          : [`${fileOf(question)}: ${field}: "${sentence}" is also in ${fileOf(owner)}`];
      }),
    ),
  );
}

function idMistakes(questions: Question[], releasedIds: string[]): string[] {
  const byId = new Map(questions.map((question) => [question.id, question]));
  return [
    ...questions
      .filter((question) => byId.get(question.id) !== question)
      .map((question) => `${fileOf(question)}: id: is used twice`),
    ...questions
      .filter(({ id }) => !releasedIds.includes(id))
      .map(({ id }) => `released-ids.txt: ${id}: add this new question's id to the list`),
    ...releasedIds
      .filter((id) => !byId.has(id))
      .map((id) => `released-ids.txt: ${id}: a released question may not be removed or renamed`),
  ];
}

function groupMistakes({ questions, packs }: Bank): string[] {
  return [
    ...questions
      .filter(({ packId }) => packId !== null && !packs.some(({ id }) => id === packId))
      .map((question) => `${fileOf(question)}: folder: is neither a category nor a pack in packs.yaml`),
    ...packs
      .filter(({ questionIds, whyId }) => !questionIds.includes(whyId))
      .map(({ id, whyId }) => `packs.yaml: ${id}: why: ${whyId} is not a question of this pack`),
    ...[...new Set(questions.map(groupOf))]
      .filter(
        (group) =>
          questions.filter((question) => groupOf(question) === group && question.isSample).length !== 1,
      )
      .map((group) => `questions/${group}: sample: exactly one question must be the sample`),
  ];
}

function pathMistakes({ questions, paths }: Bank): string[] {
  return TRACKS.flatMap((track) => {
    const path = paths[track];
    const mistakes = path.flatMap((id, index) => {
      if (path.indexOf(id) < index) return [`${id} is listed twice`];
      const asked = questions.some((question) => question.id === id && question.tracks.includes(track));
      return asked ? [] : [`${id} is not a question of this track`];
    });
    if (path[0] !== OPENING_ID || path.at(-1) !== CLOSING_ID)
      mistakes.push(`must run from ${OPENING_ID} to ${CLOSING_ID}`);
    if (!path.slice(0, WHY_SPECIALTY_BY_STEP).includes(WHY_SPECIALTY_ID))
      mistakes.push(`needs ${WHY_SPECIALTY_ID} among its first ${WHY_SPECIALTY_BY_STEP}`);
    return mistakes.map((mistake) => `paths.yaml: ${track}: ${mistake}`);
  });
}

/** The rules that span files, as "file: field: mistake". */
export function bankMistakes(bank: Bank, releasedIds: string[]): string[] {
  return [
    ...idMistakes(bank.questions, releasedIds),
    ...groupMistakes(bank),
    ...pathMistakes(bank),
    ...reusedSentences(bank.questions),
  ];
}
