import { spawnSync } from 'node:child_process';
import { findChromium } from '../dev/chromium';
import { localDatabaseUrl, onDatabaseServer } from '../dev/server/database';

const RUNNERS = [
  [require.resolve('jest/bin/jest')],
  [require.resolve('@playwright/test/cli'), 'test'],
];

async function main() {
  findChromium();
  await onDatabaseServer(localDatabaseUrl(), client => client.query('select'));

  // Both always run, so one failure doesn't hide the other's.
  const results = RUNNERS.map(command =>
    spawnSync(process.execPath, command, { stdio: 'inherit' }),
  );
  if (results[0].status !== 0) throw new Error('Jest tests failed: see above.');
  if (results[1].status !== 0) throw new Error('Browser tests failed.');
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
