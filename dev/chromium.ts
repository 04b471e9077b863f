import which from 'which';
import { localEnv } from './server/database';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const chosen = localEnv().CHROMIUM_PATH;
  for (const place of chosen ? [chosen] : USUAL_PLACES) {
    const path = which.sync(place, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    `Can't find Chromium${chosen ? ` at ${chosen}` : ''}: install it, or set CHROMIUM_PATH in .env to where it is.`,
  );
}
