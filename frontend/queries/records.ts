import {
  MutationObserver,
  queryOptions,
  useMutationState,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ById } from '@nursing/shared/records';
import type { Collection, Contents } from '@/storage/collection';
import { queryClient } from './client';
import { showToast } from './toast';

export const recordKeys = {
  all: ['records'] as const,
  kind: (kind: string) => [...recordKeys.all, kind] as const,
  one: (kind: string, id: string) => [...recordKeys.kind(kind), id] as const,
};

/** The query and the writes of one kind of record. A write resolves to whether it held, and null removes the record. */
export interface RecordQueries<Value> {
  kind: string;
  load(): Promise<Contents<Value>>;
  all(): ById<Value>;
  useAll(): ById<Value>;
  useOne(id: string): Value | undefined;
  /** The ids of the records that are in memory only, because their write is still being tried. */
  useUnstored(): readonly string[];
  /** Shows the change only once it is stored. */
  save(id: string, value: Value | null): Promise<boolean>;
  /** Shows the change at once, and tries a failed write again until it holds. For what must not be lost. */
  keep(id: string, value: Value | null): Promise<boolean>;
  forget(): void;
}

const EMPTY: Contents<never> = { records: Object.create(null) as ById<never>, unreadable: 0 };

function withRecord<Value>(contents: Contents<Value>, id: string, value: Value | null): Contents<Value> {
  const records = Object.assign(Object.create(null) as Record<string, Value>, contents.records);
  if (value === null) delete records[id];
  else records[id] = value;
  return { ...contents, records };
}

function dropRetries(mutationKey: readonly string[]): void {
  const mutations = queryClient.getMutationCache();
  for (const retry of mutations.findAll({ mutationKey })) mutations.remove(retry);
}

export function recordQueries<Value>({ kind, readAll, write }: Collection<Value>): RecordQueries<Value> {
  const query = queryOptions({ queryKey: recordKeys.kind(kind), queryFn: readAll });
  const all = (): ById<Value> => (queryClient.getQueryData(query.queryKey) ?? EMPTY).records;

  function show(id: string, value: Value | null): void {
    queryClient.setQueryData(query.queryKey, (contents) => withRecord(contents ?? EMPTY, id, value));
  }

  async function writeOnce(id: string, value: Value | null): Promise<boolean> {
    try {
      await write(id, value);
    } catch {
      showToast("That couldn't be saved on this device. Free up some storage and try again.", 'error');
      return false;
    }
    dropRetries(recordKeys.one(kind, id));
    return true;
  }

  /** Each try writes the record as it is by then, so a late one never undoes a newer change or a deletion. */
  function retryWrite(id: string): void {
    const mutationKey = recordKeys.one(kind, id);
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    void new MutationObserver<void, Error, string>(queryClient, {
      mutationKey,
      mutationFn: () => write(id, all()[id] ?? null),
      retry: true,
    }).mutate(id);
  }

  return {
    kind,
    all,
    load: () => queryClient.ensureQueryData(query),
    useAll: () => useRecords(query, (records) => records) ?? EMPTY.records,
    useOne: (id) => useRecords(query, (records) => records[id]),
    useUnstored: () => useRetriedIds(kind),
    async save(id, value) {
      const isStored = await writeOnce(id, value);
      if (isStored) show(id, value);
      return isStored;
    },
    async keep(id, value) {
      show(id, value);
      const isStored = await writeOnce(id, value);
      if (!isStored) retryWrite(id);
      return isStored;
    },
    forget() {
      queryClient.setQueryData(query.queryKey, EMPTY);
      dropRetries(query.queryKey);
    },
  };
}

/** A covered screen catches up when it is uncovered, so saving a draft does not render every screen under the editor. */
function useRecords<Value, Picked>(
  query: UseQueryOptions<Contents<Value>, Error, Contents<Value>, ReturnType<typeof recordKeys.kind>>,
  pick: (records: ById<Value>) => Picked,
): Picked | undefined {
  return useQuery({ ...query, select: ({ records }) => pick(records), subscribed: useIsFocused() }).data;
}

function useRetriedIds(kind: string): string[] {
  return useMutationState({
    filters: { mutationKey: recordKeys.kind(kind), status: 'pending' },
    select: ({ state }) => String(state.variables),
  });
}
