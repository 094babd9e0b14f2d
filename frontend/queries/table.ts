import type { ById } from '@nursing/shared/records';
import type { Store } from '@/storage/store';
import { useCached } from './cached';
import { queryClient } from './client';
import { showToast } from './toast';

/** One kind of record, held in the query cache and written through to the device. Writes resolve to whether they held. */
export interface Table<Value> {
  kind: string;
  /** Resolves to the number of unreadable records. */
  load(): Promise<number>;
  all(): ById<Value>;
  useAll(): ById<Value>;
  useOne(id: string): Value | undefined;
  /** The ids of the records that are kept in memory only, because their last write failed. */
  useUnstored(): readonly string[];
  /** Shows the change only once it is stored. Null removes the record. */
  save(id: string, value: Value | null): Promise<boolean>;
  /** Shows the change at once, and keeps it in memory even if the write fails. For what must not be lost. */
  keep(id: string, value: Value | null): Promise<boolean>;
  forget(): void;
}

const NONE: ById<never> = Object.create(null) as ById<never>;
const NO_IDS: readonly string[] = [];

export function createTable<Value>(store: Store<Value>): Table<Value> {
  const queryKey = ['records', store.kind];
  const all = (): ById<Value> => queryClient.getQueryData<ById<Value>>(queryKey) ?? NONE;
  const unstoredKey = ['unstored', store.kind];
  const unstored = (): readonly string[] => queryClient.getQueryData<string[]>(unstoredKey) ?? NO_IDS;

  function show(id: string, value: Value | null): void {
    const records = Object.assign(Object.create(null) as Record<string, Value>, all());
    if (value === null) delete records[id];
    else records[id] = value;
    queryClient.setQueryData(queryKey, records);
  }

  function mark(id: string, isUnstored: boolean): void {
    const others = unstored().filter((other) => other !== id);
    if (isUnstored !== unstored().includes(id))
      queryClient.setQueryData(unstoredKey, isUnstored ? [...others, id] : others);
  }

  const write = (id: string, value: Value | null): Promise<boolean> =>
    store.write(id, value).then(
      () => true,
      () => {
        showToast("That couldn't be saved on this device. Free up some storage and try again.", 'error');
        return false;
      },
    );

  return {
    kind: store.kind,
    all,
    async load() {
      const { records, unreadable } = await store.readAll();
      queryClient.setQueryData(queryKey, records);
      return unreadable;
    },
    useAll: () => useCached(all),
    useOne: (id) => useCached(() => all()[id]),
    useUnstored: () => useCached(unstored),
    async save(id, value) {
      if (!(await write(id, value))) return false;
      show(id, value);
      mark(id, false);
      return true;
    },
    async keep(id, value) {
      show(id, value);
      const stored = await write(id, value);
      mark(id, !stored && value !== null);
      return stored;
    },
    forget() {
      queryClient.setQueryData(queryKey, NONE);
      queryClient.setQueryData(unstoredKey, NO_IDS);
    },
  };
}
