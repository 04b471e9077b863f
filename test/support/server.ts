import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Session } from '@sayslip/core';
import { createStandInModel } from '../../dev/server/model';
import { createPhotoFolder } from '../../server/adapters/photoFolder';
import { buildApp, type AppOptions } from '../../server/src/app';
import type { Mail } from '../../server/src/auth/mailer';
import { startSession } from '../../server/src/auth/sessions';
import { connect } from '../../server/src/db/connection';
import { migrate } from '../../server/src/db/migrate';
import type { Deps } from '../../server/src/deps';
import type { App } from '../../server/src/http/types';
import { createTestDatabase } from './database';
import { clientOf, type Call } from './serverClient';

export const TEST_AUTH_SECRET = 'a secret for tests, long enough to be taken';

/** Follows the real time until it is set or advanced, and then stands still. */
export function createClock() {
  let fixed: Date | null = null;
  const now = () => fixed ?? new Date();
  return {
    now,
    set(time: Date | string | number) {
      fixed = new Date(time);
    },
    advance(milliseconds: number) {
      fixed = new Date(now().getTime() + milliseconds);
    },
    reset() {
      fixed = null;
    },
  };
}

export interface TestUser extends Session {
  /** Calls as this user, signing in again when the clock has outrun the token. */
  call: Call;
}

export interface TestServerOptions extends Partial<Deps>, AppOptions {
  /** Share another server's database. Without it the server makes and drops its own. */
  databaseUrl?: string;
  clock?: ReturnType<typeof createClock>;
  /** Adds routes or hooks before the app listens. */
  extend?(app: App, deps: Deps): unknown;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real app on a free port and a real database. */
export async function startTestServer({
  databaseUrl,
  clock = createClock(),
  extend,
  log,
  trustProxy,
  draftDeadlineMs,
  ...overrides
}: TestServerOptions = {}) {
  const database = databaseUrl
    ? { url: databaseUrl, drop: async () => {} }
    : await createTestDatabase();
  const photoDir = await mkdtemp(join(tmpdir(), 'sayslip-photos-'));
  const mails: Mail[] = [];
  const deps: Deps = {
    ...connect(database.url),
    now: clock.now,
    authSecret: TEST_AUTH_SECRET,
    mailer: {
      async send(mail) {
        mails.push(mail);
      },
    },
    model: createStandInModel(),
    stores: {},
    photos: createPhotoFolder(photoDir),
    ...overrides,
  };
  await migrate(deps.db);
  const app = await buildApp(deps, { log, trustProxy, draftDeadlineMs });
  await extend?.(app, deps);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Starts a session without the mailed code; by default for a new user. */
  async function signIn(email = `${randomUUID()}@example.com`) {
    let signedInAt = deps.now().getTime();
    const user: TestUser = {
      ...(await startSession(deps, email)),
      async call(...request) {
        if (deps.now().getTime() - signedInAt > 10 * 60_000) {
          Object.assign(user, await startSession(deps, email));
          signedInAt = deps.now().getTime();
        }
        return clientOf(url, user.token)(...request);
      },
    };
    return user;
  }

  return {
    url,
    databaseUrl: database.url,
    app,
    deps,
    db: deps.db,
    clock,
    mails,
    photoDir,
    call: clientOf(url),
    signIn,
    async close() {
      await app.close();
      await deps.pool.end();
      await database.drop();
      await rm(photoDir, { recursive: true });
    },
  };
}
