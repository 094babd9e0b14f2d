import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { SearchField } from '@nursing/shared/search';
import { runWhenIdle } from '@/device/idle';

/** The search library stays out of the first screen's download. */
const searchQuery = queryOptions({
  queryKey: ['search'],
  retry: true,
  queryFn: async () => ({ createSearch: (await import('@nursing/shared/search')).createSearch }),
});

/**
 * The items that match, best first, or undefined while search is still loading. A blank query gives them all.
 * The index is built when the app is idle, and again whenever `items` or `fields` is a new array.
 */
export function useSearch<Item>(
  items: readonly Item[] | undefined,
  fields: readonly SearchField<Item>[],
  query: string,
): readonly Item[] | undefined {
  const { data } = useQuery(searchQuery);
  const search = useMemo(() => items && data?.createSearch(items, fields), [data, items, fields]);
  useEffect(() => search && runWhenIdle(search.preparation), [search]);
  return useMemo(() => (query.trim() === '' ? items : search?.find(query)), [items, search, query]);
}
