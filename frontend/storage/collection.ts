import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ById } from '@nursing/shared/records';
import type { Guard } from '@nursing/shared/shape';
import { readSecret, writeSecret } from '@/device/secrets';
import { decodeRecord, encodeRecord } from './format';

export interface Contents<Value> {
  records: ById<Value>;
  /** An unreadable record is counted and left where it is; the others load. */
  unreadable: number;
}

/** All the records of one kind. */
export interface Collection<Value> {
  kind: string;
  readAll(): Promise<Contents<Value>>;
  /** Null removes the record. */
  write(id: string, value: Value | null): Promise<void>;
}

/** The id of a kind that has a single record. */
export const ONLY = 'current';

function decodeAll<Value>(
  kind: string,
  entries: readonly (readonly [string, string | null])[],
  isValid: Guard<Value>,
): Contents<Value> {
  // No prototype, so that an id from a link, such as "constructor", finds nothing.
  const records = Object.create(null) as Record<string, Value>;
  let unreadable = 0;
  for (const [id, stored] of entries) {
    if (stored === null) continue;
    const value = decodeRecord(kind, stored, isValid);
    if (value === null) unreadable += 1;
    else records[id] = value;
  }
  return { records, unreadable };
}

let listing: Promise<readonly string[]> | undefined;

/** Every kind loads at launch; they share one listing. */
function listKeys(): Promise<readonly string[]> {
  listing ??= AsyncStorage.getAllKeys().finally(() => {
    listing = undefined;
  });
  return listing;
}

/** One AsyncStorage key a record: `<kind>/<id>`. */
export function deviceCollection<Value>(kind: string, isValid: Guard<Value>): Collection<Value> {
  const prefix = `${kind}/`;
  return {
    kind,
    async readAll() {
      const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
      const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return decodeAll(
        kind,
        entries.map(([key, stored]) => [key.slice(prefix.length), stored]),
        isValid,
      );
    },
    write: (id, value) =>
      value === null
        ? AsyncStorage.removeItem(prefix + id)
        : AsyncStorage.setItem(prefix + id, encodeRecord(value)),
  };
}

/** A single small record in the secure store. */
export function secureCollection<Value>(kind: string, isValid: Guard<Value>): Collection<Value> {
  return {
    kind,
    readAll: async () => decodeAll(kind, [[ONLY, await readSecret(kind)]], isValid),
    write: (_, value) => writeSecret(kind, encodeRecord(value)),
  };
}

/** Removes every record of these kinds, unreadable ones included. */
export async function eraseKinds(kinds: readonly string[]): Promise<void> {
  const keys = (await listKeys()).filter((key) => kinds.some((kind) => key.startsWith(`${kind}/`)));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
