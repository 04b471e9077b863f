import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './tables';

export interface Connection {
  db: Database;
  /** The pool behind `db`, for named prepared statements, which Kysely lacks. */
  pool: pg.Pool;
}

/** End it with `pool.end()`. */
export function connect(databaseUrl: string, poolSize = 10): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return { pool, db: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}
