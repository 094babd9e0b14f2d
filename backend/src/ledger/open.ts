import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { type Database, describeDatabaseError } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Opens the ledger's database, and clears the holds that killed servers left, which proves it writable. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  let db: Database | undefined;
  try {
    db = await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir));
    await db.transact((trx) => trx.deleteFrom('holds').where('expires_at', '<=', Date.now()).execute());
    return db;
  } catch (error) {
    await db?.close();
    if (error instanceof StartupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new StartupError(`The ledger ${place} could not be opened: ${describeDatabaseError(error)}`);
  }
}
