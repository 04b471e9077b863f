import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Store, Stores } from '../src/entitlements/store';
import { createAppStore } from './appStore';
import { APPLE_ROOT_CERTIFICATE } from './appStore/rootCertificate';
import { createGooglePlay } from './googlePlay';

type Env = Record<string, string | undefined>;

const now = (): Date => new Date();

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

/** All of them, or undefined if none is set. */
function allOrNone<Name extends string>(
  env: Env,
  names: Name[],
): Record<Name, string> | undefined {
  const missing = names.filter(name => !env[name]?.trim());
  const present = names.find(name => !missing.includes(name));
  if (!present) return undefined;
  if (missing.length > 0) {
    throw new Error(`${present} is set, so set ${missing.join(', ')} too.`);
  }
  const values = names.map(name => [name, env[name]?.trim()]);
  return Object.fromEntries(values);
}

function interpret<Value>(rule: string, read: () => Value): Value {
  try {
    return read();
  } catch {
    // The cause is left out, since a parser's message can quote the key.
    throw new Error(rule);
  }
}

function privateKeyOf(pem: string, type: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error('Wrong kind of key.');
  return key;
}

function appStoreFrom(env: Env): Store | undefined {
  const settings = allOrNone(env, [
    'APPLE_BUNDLE_ID',
    'APPLE_APP_ID',
    'APPLE_ISSUER_ID',
    'APPLE_KEY_ID',
    'APPLE_KEY_FILE',
  ]);
  if (!settings) return undefined;
  return createAppStore({
    bundleId: settings.APPLE_BUNDLE_ID,
    appId: interpret(
      "APPLE_APP_ID must be the app's number in App Store Connect.",
      () => z.int().positive().parse(Number(settings.APPLE_APP_ID)),
    ),
    issuerId: settings.APPLE_ISSUER_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: interpret(
      'APPLE_KEY_FILE must be the path of a readable In-App Purchase key (.p8).',
      () => privateKeyOf(readFileSync(settings.APPLE_KEY_FILE, 'utf8'), 'ec'),
    ),
    urls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    now,
  });
}

function googlePlayFrom(env: Env): Store | undefined {
  const settings = allOrNone(env, ['GOOGLE_PACKAGE_NAME', 'GOOGLE_KEY_FILE']);
  if (!settings) return undefined;
  const account = interpret(
    'GOOGLE_KEY_FILE must be the path of a readable service account key (.json).',
    () => {
      const bytes = readFileSync(settings.GOOGLE_KEY_FILE);
      const json = JSON.parse(new TextDecoder().decode(bytes));
      const key = serviceAccountSchema.parse(json);
      const privateKey = privateKeyOf(key.private_key, 'rsa');
      return { clientEmail: key.client_email, privateKey };
    },
  );
  return createGooglePlay({
    ...account,
    packageName: settings.GOOGLE_PACKAGE_NAME,
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://androidpublisher.googleapis.com',
    now,
  });
}

/** Each store is optional. One that is half set up stops the server, naming the setting. */
export function storesFromSettings(env: Env): Stores {
  return { apple: appStoreFrom(env), google: googlePlayFrom(env) };
}
