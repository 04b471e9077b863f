import { buildApp, type AppOptions } from './app';
import { migrate } from './db/migrate';
import type { Deps } from './deps';
import type { App } from './http/types';
import { scheduleUpkeep } from './upkeep';

interface ServeOptions extends AppOptions {
  host: string;
  port: number;
  /** Adds an entry point's own routes. */
  extend?(app: App): void;
}

export interface RunningServer {
  url: string;
  /** Lets requests under way finish, and then ends the database pool. */
  close(): Promise<void>;
}

export async function serve(
  deps: Deps,
  { host, port, extend, ...options }: ServeOptions,
): Promise<RunningServer> {
  try {
    await migrate(deps.db);
    const app = await buildApp(deps, options);
    extend?.(app);
    const url = await app.listen({ host, port });
    const stopUpkeep = scheduleUpkeep(deps, app.log);
    return {
      url,
      async close() {
        await Promise.all([app.close(), stopUpkeep()]);
        await deps.pool.end();
      },
    };
  } catch (error) {
    await deps.pool.end();
    throw error;
  }
}
