import { bestScores } from './attempts';
import { categoryFor } from './audience';
import { CATEGORIES, type Category, type QuestionSummary } from './bank';
import type { Attempt, Audience } from './records';

export const FULL_STREAK = 7;

export interface CategoryStanding {
  category: Category;
  graded: number;
  /** The questions that she is asked, and any others that she has had graded. */
  total: number;
  /** The mean of the best scores, or null with none graded. */
  mean: number | null;
}

export interface Readiness {
  score: number;
  covered: number;
  mean: number | null;
  /** In the bank's order. */
  categories: CategoryStanding[];
}

export const meanOf = (values: number[]): number | null =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;

/** 40% categories covered, 40% mean best score, 20% streak. Only AI-graded attempts count towards the first two. */
export function readinessOf(
  questions: readonly QuestionSummary[],
  audience: Audience,
  attempts: readonly Attempt[],
  streak: number,
): Readiness {
  const best = bestScores(attempts);
  const categories = CATEGORIES.map((category) => {
    const own = [
      ...new Set([
        ...categoryFor(questions, audience, category),
        ...questions.filter((question) => question.category === category && best.has(question.id)),
      ]),
    ];
    const scores = own.flatMap(({ id }) => best.get(id) ?? []);
    return { category, graded: scores.length, total: own.length, mean: meanOf(scores) };
  });
  const covered = categories.filter(({ graded }) => graded > 0).length;
  const mean = meanOf([...best.values()]);
  const score =
    (40 * covered) / CATEGORIES.length +
    0.4 * (mean ?? 0) +
    (20 * Math.min(streak, FULL_STREAK)) / FULL_STREAK;
  return { score: Math.round(score), covered, mean, categories };
}

/** Lowest first. A category with nothing graded counts as 0, as it does for coverage. */
export function weakestCategories({ categories }: Readiness, count: number): CategoryStanding[] {
  return [...categories].sort((a, b) => (a.mean ?? 0) - (b.mean ?? 0)).slice(0, count);
}
