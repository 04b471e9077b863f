import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveBuiltPreview } from '../../../dev/preview';
import { startDevServer } from '../../../dev/server';
import { createTestDatabase } from '../../support/database';

const freePort = { host: '127.0.0.1', port: 0 };

/** A database, the dev server on it, and the built preview in front. */
export async function startStack(buildDir: string) {
  const database = await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'sayslip-data-'));
  const api = await startDevServer({
    ...freePort,
    databaseUrl: database.url,
    dataDir,
  });
  const preview = await serveBuiltPreview(buildDir, {
    ...freePort,
    apiUrl: api.url,
  });
  return {
    url: preview.url,
    apiUrl: api.url,
    databaseUrl: database.url,
    async close() {
      await preview.close();
      await api.close();
      await database.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
