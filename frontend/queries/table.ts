import { skipToken, useQuery } from '@tanstack/react-query';
import type { ById } from '@nursing/shared/records';
import type { Store } from '@/storage/store';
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
  /** Shows the change only once it is stored. Null removes the record. */
  save(id: string, value: Value | null): Promise<boolean>;
  /** Shows the change at once, and keeps it in memory even if the write fails. For what must not be lost. */
  keep(id: string, value: Value | null): Promise<boolean>;
  forget(): void;
}

const NONE: ById<never> = Object.create(null) as ById<never>;

export function createTable<Value>(store: Store<Value>): Table<Value> {
  const queryKey = ['records', store.kind];
  const all = (): ById<Value> => queryClient.getQueryData<ById<Value>>(queryKey) ?? NONE;

  function show(id: string, value: Value | null): void {
    const records = Object.assign(Object.create(null) as Record<string, Value>, all());
    if (value === null) delete records[id];
    else records[id] = value;
    queryClient.setQueryData(queryKey, records);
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
    useAll: () => useQuery<ById<Value>>({ queryKey, queryFn: skipToken }).data ?? NONE,
    useOne: (id) =>
      useQuery({ queryKey, queryFn: skipToken, select: (records: ById<Value>) => records[id] }).data,
    async save(id, value) {
      const stored = await write(id, value);
      if (stored) show(id, value);
      return stored;
    },
    keep(id, value) {
      show(id, value);
      return write(id, value);
    },
    forget: () => void queryClient.setQueryData(queryKey, NONE),
  };
}
