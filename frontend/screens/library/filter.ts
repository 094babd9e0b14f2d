import type { Category, QuestionSummary } from '@nursing/shared/bank';
import { foldForSearch } from '@nursing/shared/text';
import { groupName } from '@/queries/bank';

export interface Filters {
  search: string;
  category: Category | null;
  packId: string | null;
  saved: boolean;
  flagged: boolean;
}

export const NO_FILTERS: Filters = { search: '', category: null, packId: null, saved: false, flagged: false };

const searchable = new Map<string, string>();

/** The id names the topic, so "sepsis" finds a scenario whose prompt leaves it unsaid. */
function textOf(question: QuestionSummary): string {
  const text =
    searchable.get(question.id) ?? foldForSearch(`${question.prompt} ${question.id} ${groupName(question)}`);
  searchable.set(question.id, text);
  return text;
}

export function filterQuestions(
  questions: QuestionSummary[],
  filters: Filters,
  marks: { saved: ReadonlySet<string>; flagged: ReadonlySet<string> },
): QuestionSummary[] {
  const terms = foldForSearch(filters.search).split(' ').filter(Boolean);
  return questions.filter(
    (question) =>
      (filters.category === null || question.category === filters.category) &&
      (filters.packId === null || question.packId === filters.packId) &&
      (!filters.saved || marks.saved.has(question.id)) &&
      (!filters.flagged || marks.flagged.has(question.id)) &&
      terms.every((term) => textOf(question).includes(term)),
  );
}
