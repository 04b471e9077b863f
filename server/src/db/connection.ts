import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

export interface Connection<Tables> {
  db: Kysely<Tables>;
  /** The pool behind `db`, for named prepared statements, which Kysely lacks. */
  pool: pg.Pool;
}

/** End it with `pool.end()`. */
export function connect<Tables>(
  databaseUrl: string,
  poolSize = 10,
): Connection<Tables> {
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
