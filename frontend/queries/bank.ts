import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Bank, Catalog, Pack, QuestionSummary } from '@nursing/shared/bank';
import catalogJson from '@/assets/question-catalog.json';
import { CATEGORY_LABELS } from '@/constants/labels';
import { queryClient } from './client';

export const catalog = catalogJson as Catalog;

const summaries = new Map(catalog.questions.map((question) => [question.id, question]));

export function findSummary(id: string): QuestionSummary | undefined {
  return summaries.get(id);
}

export function findPack(id: string | null): Pack | undefined {
  return catalog.packs.find((pack) => pack.id === id);
}

export function groupName({ category, packId }: QuestionSummary): string {
  return findPack(packId)?.title ?? CATEGORY_LABELS[category].full;
}

/** The coaching text is most of the app's weight, so it loads after the first screen. */
const bankQuery = queryOptions({
  queryKey: ['bank'],
  queryFn: async () => (await import('@/assets/question-bank.json')).default as Bank,
});

/** Resolves to nothing if a browser cannot fetch it. */
export function loadBank(): Promise<Bank | undefined> {
  return queryClient.fetchQuery(bankQuery).catch(() => undefined);
}

export function useBank(): UseQueryResult<Bank> {
  return useQuery(bankQuery);
}
