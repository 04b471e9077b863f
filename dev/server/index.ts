import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { createPhotoFolder } from '../../server/adapters/photoFolder';
import { connect } from '../../server/src/db/connection';
import type { Deps } from '../../server/src/deps';
import type { Model } from '../../server/src/drafts/model';
import type { App } from '../../server/src/http/types';
import { serve, type RunningServer } from '../../server/src/serve';
import { SECOND } from '../../server/src/time';
import { createMailbox } from './mailbox';
import { createStandInModel, MODEL_MODES } from './model';
import { printRoutes } from './print';
import { createStandInStore } from './store';

/** Past the stand-in's slow answer, and short enough to watch it time out. */
const STAND_IN_DEADLINE = 8 * SECOND;

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  dataDir: string;
  /** A real model, in place of the stand-in. */
  model?: Model;
}

/** The real API, with stand-ins for mail, the model and the stores. */
export async function startDevServer({
  databaseUrl,
  host,
  port,
  dataDir,
  model,
}: DevServerOptions): Promise<RunningServer> {
  await mkdir(dataDir, { recursive: true });
  const mailbox = createMailbox();
  const standInModel = createStandInModel();
  const store = createStandInStore({ dataDir });
  const deps: Deps = {
    ...connect(databaseUrl),
    now: () => new Date(),
    authSecret: 'for development only, where anyone can read the mailbox',
    mailer: mailbox,
    model: model ?? standInModel,
    stores: store.stores,
    photos: createPhotoFolder(join(dataDir, 'photos')),
  };

  function devRoutes(app: App): void {
    mailbox.routes(app);
    store.routes(app);
    printRoutes(app);
    const status = (): object => ({
      standIns: model ? ['mail', 'store'] : ['mail', 'model', 'store'],
      modelMode: standInModel.mode,
    });
    app.get('/dev/status', { schema: { hide: true } }, status);
    app.put(
      '/dev/model',
      { schema: { hide: true, body: z.object({ mode: z.enum(MODEL_MODES) }) } },
      ({ body }) => {
        standInModel.mode = body.mode;
        return status();
      },
    );
  }

  return serve(deps, {
    host,
    port,
    log: { level: 'warn' },
    draftDeadlineMs: model ? undefined : STAND_IN_DEADLINE,
    extend: devRoutes,
  });
}
