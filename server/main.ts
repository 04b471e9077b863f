import { access, constants, mkdir } from 'node:fs/promises';
import { DRAFT_DEADLINE_MS } from '@sayslip/core';
import closeWithGrace from 'close-with-grace';
import { createPhotoFolder } from './adapters/photoFolder';
import { createSmtpMailer } from './adapters/smtp';
import { storesFromSettings } from './adapters/stores';
import { modelFromSettings, readSettings, serverSchema } from './settings';
import { connect } from './src/db/connection';
import type { Deps } from './src/deps';
import { serve } from './src/serve';

function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return error => {
    throw new Error(`${setting} can't be used: ${error.message || error.code}`);
  };
}

async function main(): Promise<void> {
  const settings = readSettings(serverSchema, process.env);
  const deps: Deps = {
    ...connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    now: () => new Date(),
    authSecret: settings.AUTH_SECRET,
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
    }),
    model: modelFromSettings(process.env),
    stores: storesFromSettings(process.env),
    photos: createPhotoFolder(settings.PHOTO_DIR),
  };
  await mkdir(settings.PHOTO_DIR, { recursive: true })
    .then(() => access(settings.PHOTO_DIR, constants.W_OK))
    .catch(blame('PHOTO_DIR'));
  await deps.pool.query('select 1').catch(blame('DATABASE_URL'));

  const server = await serve(deps, {
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    log: { level: settings.LOG_LEVEL },
  });
  closeWithGrace({ delay: DRAFT_DEADLINE_MS.app }, server.close);
}

main().catch((error: Error) => {
  console.error(`Sayslip can't start.\n${error.message}`);
  process.exit(1);
});
