import { createHmac } from 'node:crypto';

/** Can't be made, or matched against guesses, without the secret. `purpose` keeps each use apart. */
export function keyedHash(
  secret: string,
  purpose: string,
  ...parts: string[]
): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');
}
