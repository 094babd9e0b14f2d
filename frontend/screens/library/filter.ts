import type { Category, QuestionSummary } from '@nursing/shared/bank';

export interface Filters {
  search: string;
  category: Category | null;
  packId: string | null;
  saved: boolean;
  flagged: boolean;
}

export const NO_FILTERS: Filters = { search: '', category: null, packId: null, saved: false, flagged: false };

/** Applies every filter but the search. */
export function filterQuestions(
  questions: readonly QuestionSummary[],
  filters: Filters,
  marks: { saved: ReadonlySet<string>; flagged: ReadonlySet<string> },
): QuestionSummary[] {
  return questions.filter(
    (question) =>
      (filters.category === null || question.category === filters.category) &&
      (filters.packId === null || question.packId === filters.packId) &&
      (!filters.saved || marks.saved.has(question.id)) &&
      (!filters.flagged || marks.flagged.has(question.id)),
  );
}
