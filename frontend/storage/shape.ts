/**
 * Checks of a stored record's shape. Every record is checked at launch, where a schema library would take
 * longer than reading them.
 */

export type Check = (value: unknown) => boolean;

export const text: Check = (value) => typeof value === 'string';
export const number: Check = (value) => typeof value === 'number';
export const flag: Check = (value) => typeof value === 'boolean';
export const time: Check = (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value));

export const oneOf =
  (...allowed: readonly string[]): Check =>
  (value) =>
    allowed.includes(value as string);

export const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);

export const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);

export function shape<Value>(fields: Record<keyof Value, Check>): (value: unknown) => value is Value {
  const checks = Object.entries<Check>(fields);
  return (value): value is Value =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([name, check]) => check((value as Record<string, unknown>)[name]));
}
