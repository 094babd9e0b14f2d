import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './database';

const SLOT = '\0';

/**
 * A query that is built once for each dialect and afterwards only given new values, since building it takes
 * longer than running it. `build` is handed stand-ins for the values: it may place them, but not compute with them.
 */
export function statement<Values extends object, Row>(
  build: (db: Database, values: Values) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const slots = new Proxy({} as Values, { get: (_values, name) => SLOT + String(name) });
  const compiled = new WeakMap<object, CompiledQuery<Row>>();

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = compiled.get(adapter) ?? build(db, slots).compile();
    compiled.set(adapter, query);
    const parameters = query.parameters.map((given) =>
      typeof given === 'string' && given.startsWith(SLOT) ? values[given.slice(1) as keyof Values] : given,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
