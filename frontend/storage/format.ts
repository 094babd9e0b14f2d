import type { Guard } from '@nursing/shared/shape';

const FORMAT_VERSION = 2;

export type Migration = (kind: string, data: unknown) => unknown;

const ADDED_IN_FORMAT_2: Record<string, object> = {
  attempt: { rewriteOf: null },
  mock: { secondsSpent: [] },
};

/** `MIGRATIONS[n]` turns a record of format n into one of format n + 1. */
const MIGRATIONS: Record<number, Migration> = {
  1: (kind, data) => (ADDED_IN_FORMAT_2[kind] ? { ...ADDED_IN_FORMAT_2[kind], ...(data as object) } : data),
};

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, data });
}

/** The record in today's format, or null if it is damaged or from a later release. */
export function decodeRecord<Value>(
  kind: string,
  stored: string,
  isValid: Guard<Value>,
  { version, migrations } = { version: FORMAT_VERSION, migrations: MIGRATIONS },
): Value | null {
  try {
    let { format, data } = JSON.parse(stored) as { format: number; data: unknown };
    for (; format !== version; format += 1) {
      const migrate = migrations[format];
      if (!migrate) return null;
      data = migrate(kind, data);
    }
    return isValid(data) ? data : null;
  } catch {
    return null;
  }
}
