import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { TEST_AUTH_SECRET, type TestServer } from './server';

/** Runs the production entry point with these settings and no others. */
export function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: join(__dirname, '../../server'),
    env: settings,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', chunk => (output += chunk));
  }
  const exited: Promise<number | null> = once(child, 'close').then(
    ([code]) => code,
  );

  return {
    exited,
    output: () => output,
    async listening(): Promise<string> {
      for (;;) {
        const url = output.match(/listening at (http:[\d./:]+)"/)?.[1];
        if (url) return url;
        if (child.exitCode !== null) throw new Error(output);
        await Promise.race([once(child.stdout, 'data'), exited]);
      }
    },
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** The settings of a further instance on the same database and photo folder. */
export function settingsBeside(
  { databaseUrl, photoDir }: Pick<TestServer, 'databaseUrl' | 'photoDir'>,
  { model, smtp }: Record<'model' | 'smtp', { url: string }>,
) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    AUTH_SECRET: TEST_AUTH_SECRET,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Sayslip <codes@example.com>',
    MODEL_URL: model.url,
    MODEL_NAME: 'scripted',
    PHOTO_DIR: photoDir,
  };
}
