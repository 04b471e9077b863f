import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { storesFromSettings } from '../../../server/adapters/stores';

// These adapters point at the real stores, so they are made here and never called.

const folder = mkdtempSync(join(tmpdir(), 'sayslip-keys-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(name: string, text: string) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const pemOf = ({ privateKey }) =>
  privateKey.export({ type: 'pkcs8', format: 'pem' });
const ecKey = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
const rsaKey = pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 }));
const account = JSON.stringify({
  client_email: 'billing@example.com',
  private_key: rsaKey,
});

const APPLE = {
  APPLE_BUNDLE_ID: 'com.sayslip',
  APPLE_APP_ID: '1234567890',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'KEY',
  APPLE_KEY_FILE: saved('apple.p8', ecKey),
};
const GOOGLE = {
  GOOGLE_PACKAGE_NAME: 'com.sayslip',
  GOOGLE_KEY_FILE: saved('google.json', account),
};
const BOTH = { ...APPLE, ...GOOGLE };

const storesOf = env =>
  Object.entries(storesFromSettings(env)).flatMap(([name, store]) =>
    store ? name : [],
  );

test('each store is optional', () => {
  expect(storesOf({ APPLE_KEY_ID: '', GOOGLE_KEY_FILE: ' ' })).toEqual([]);
  expect(storesOf(APPLE)).toEqual(['apple']);
  expect(storesOf(GOOGLE)).toEqual(['google']);
});

test('key files saved on Windows are read', () => {
  const windows = (text: string) => `\ufeff${text.replaceAll('\n', '\r\n')}`;
  expect(
    storesOf({
      ...BOTH,
      APPLE_KEY_FILE: saved('windows.p8', windows(ecKey)),
      GOOGLE_KEY_FILE: saved('windows.json', windows(account)),
    }),
  ).toEqual(['apple', 'google']);
});

test.each(Object.keys(BOTH))('a store without %s names it', name => {
  expect(() => storesOf({ ...BOTH, [name]: undefined })).toThrow(
    `set ${name} too`,
  );
});

test.each([
  ['APPLE_APP_ID', 'no number', 'com.sayslip'],
  ['APPLE_KEY_FILE', 'missing', join(folder, 'missing.p8')],
  ['APPLE_KEY_FILE', 'an RSA key', saved('rsa.p8', rsaKey)],
  ['GOOGLE_KEY_FILE', 'no JSON', APPLE.APPLE_KEY_FILE],
  ['GOOGLE_KEY_FILE', 'the key itself', account],
])('%s that is %s is named and not quoted', (name, _fault, value) => {
  const start = () => storesOf({ ...BOTH, [name]: value });
  expect(start).toThrow(`${name} must be`);
  expect(start).not.toThrow('BEGIN');
});
