/**
 * The schemas of stored records are made of these type guards. Every record is checked at launch, where yup
 * would take longer than reading them.
 */

export type Guard<Value> = (value: unknown) => value is Value;
export type Infer<Schema> = Schema extends Guard<infer Value> ? Value : never;

export const text: Guard<string> = (value) => typeof value === 'string';
export const number: Guard<number> = (value) => typeof value === 'number';
export const flag: Guard<boolean> = (value) => typeof value === 'boolean';
export const time = (value: unknown): value is string => text(value) && !Number.isNaN(Date.parse(value));

export function oneOf<const Value extends string>(allowed: readonly Value[]): Guard<Value> {
  return (value): value is Value => allowed.includes(value as Value);
}

export function orNull<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value) => value === null || guard(value);
}

export function optional<Value>(guard: Guard<Value>): Guard<Value | undefined> {
  return (value) => value === undefined || guard(value);
}

export function listOf<Value>(guard: Guard<Value>): Guard<Value[]> {
  return (value): value is Value[] => Array.isArray(value) && value.every(guard);
}

type OptionalNames<Fields> = {
  [Name in keyof Fields]: undefined extends Infer<Fields[Name]> ? Name : never;
}[keyof Fields];
type Inferred<Fields> = { [Name in keyof Fields]: Infer<Fields[Name]> };
type Shaped<Fields> = Inferred<Omit<Fields, OptionalNames<Fields>> & Partial<Fields>>;

export function shape<Fields extends Record<string, Guard<unknown>>>(fields: Fields): Guard<Shaped<Fields>> {
  const guards = Object.entries(fields);
  return (value): value is Shaped<Fields> =>
    typeof value === 'object' &&
    value !== null &&
    guards.every(([name, guard]) => guard((value as Record<string, unknown>)[name]));
}
