// Runs in Node while the app is bundled. babel.config.js writes the result into index.js.

const SETTINGS = [
  { key: 'apiUrl', name: 'SAYSLIP_API_URL', debug: 'http://localhost:3000' },
  {
    key: 'termsUrl',
    name: 'SAYSLIP_TERMS_URL',
    debug: 'https://example.com/terms',
  },
  {
    key: 'privacyUrl',
    name: 'SAYSLIP_PRIVACY_URL',
    debug: 'https://example.com/privacy',
  },
];

function readAddress({ name, debug }, env, isRelease) {
  const given = env[name]?.trim();
  if (!given && !isRelease) return debug;
  const scheme = isRelease ? /^https:\/\//i : /^https?:\/\//i;
  if (given && scheme.test(given) && URL.canParse(given)) return given;
  const wanted = isRelease
    ? 'an https:// address in a release build'
    : 'an http:// or https:// address';
  throw new Error(
    `${name} must be ${wanted}, but it is ${given ? `"${given}"` : 'not set'}.`,
  );
}

/** The app's `AppConfig`. Throws, and so fails the build, on an address that it must not ship with. */
function readAppConfig(env, { isRelease }) {
  return Object.fromEntries(
    SETTINGS.map(setting => [
      setting.key,
      readAddress(setting, env, isRelease),
    ]),
  );
}

/** Changes whenever a setting does. */
function settingsKey(env) {
  return JSON.stringify(SETTINGS.map(({ name }) => env[name]));
}

module.exports = { readAppConfig, settingsKey };
