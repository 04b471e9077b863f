import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import {
  createDatabaseIfMissing,
  localDatabaseUrl,
  onDatabaseServer,
  withDatabaseName,
} from '../../dev/server/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database with a name of its own, on the server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `sayslip_test_${randomBytes(8).toString('hex')}`;
  const url = withDatabaseName(localDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      await onDatabaseServer(url, client =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}

/** Every row of every table, as text to search. */
export async function everyRow(pool: Pool): Promise<string> {
  const { rows } = await pool.query(
    "select schema_to_xml('public', false, false, '') as xml",
  );
  return rows[0].xml;
}
