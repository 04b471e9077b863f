import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import {
  listeningSchema,
  modelFromSettings,
  portSchema,
  readSettings,
} from '../server/settings';
import { findChromium } from './chromium';
import { startPreview } from './preview';
import { startDevServer } from './server';
import {
  createDatabaseIfMissing,
  localDatabaseUrl,
  localEnv,
} from './server/database';

const devSchema = listeningSchema.extend({
  WEB_PORT: portSchema.default(5173),
});

async function main(): Promise<void> {
  const env = localEnv();
  const { HOST: host, PORT, WEB_PORT } = readSettings(devSchema, env);
  const databaseUrl = localDatabaseUrl();
  // PDFs need it, and now is a better time to hear that than at the first one.
  findChromium();
  await createDatabaseIfMissing(databaseUrl);

  const api = await startDevServer({
    databaseUrl,
    host,
    port: PORT,
    dataDir: join(__dirname, '../.dev-data'),
    model: env.MODEL_URL ? modelFromSettings(env) : undefined,
  });
  const preview = await startPreview({ host, port: WEB_PORT, apiUrl: api.url });
  closeWithGrace({ delay: 3_000 }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([preview.close(), api.close()]);
  });
  console.log(
    `Sayslip is running. Open ${preview.url}\nThe API is at ${api.url}`,
  );
}

main().catch((error: Error) => {
  const portTaken = error.message.includes('already in use');
  console.error(
    portTaken
      ? `${error.message}: stop what is using it, or set PORT and WEB_PORT in .env.`
      : error.message,
  );
  process.exit(1);
});
