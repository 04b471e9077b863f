import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { after, HOUR, MINUTE, SECOND } from '../../src/time';
import { callStore } from '../storesHttp';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export interface ServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

export interface AccessTokens {
  get(): Promise<string>;
  /** For a token that Google has stopped taking. */
  discard(): void;
}

export function createAccessTokens(
  { clientEmail, privateKey, tokenUrl }: ServiceAccount,
  now: () => Date,
): AccessTokens {
  let held: { token: string; until: Date } | undefined;
  let underWay: Promise<string> | undefined;

  async function signIn(): Promise<string> {
    const askedAt = now();
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(askedAt)
      .setExpirationTime(after(askedAt, HOUR))
      .sign(privateKey);
    const { ok, status, text } = await callStore(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    if (!ok) throw new Error(`Google's sign-in answered ${status}.`);
    const grant = grantSchema.parse(JSON.parse(text));
    const until = after(askedAt, grant.expires_in * SECOND - 5 * MINUTE);
    held = { token: grant.access_token, until };
    return held.token;
  }

  return {
    async get() {
      if (held && now() < held.until) return held.token;
      underWay ??= signIn().finally(() => (underWay = undefined));
      return underWay;
    },
    discard() {
      held = undefined;
    },
  };
}
