import { readAppConfig } from '../../native/buildSettings';

const ENV = {
  SAYSLIP_API_URL: ' https://api.example.com\n',
  SAYSLIP_TERMS_URL: 'https://example.com/t',
  SAYSLIP_PRIVACY_URL: 'https://example.com/p',
};
const release = env => readAppConfig(env, { isRelease: true });
const debug = env => readAppConfig(env, { isRelease: false });

test('a release takes its three addresses', () => {
  expect(release(ENV)).toEqual({
    apiUrl: 'https://api.example.com',
    termsUrl: 'https://example.com/t',
    privacyUrl: 'https://example.com/p',
  });
});

test.each([undefined, ' ', 'http://example.com', 'example.com', 'https://'])(
  'a release refuses %j by name',
  value => {
    for (const name of Object.keys(ENV)) {
      expect(() => release({ ...ENV, [name]: value })).toThrow(
        `${name} must be an https://`,
      );
    }
  },
);

test('a debug build uses the dev server unless told otherwise', () => {
  expect(debug({}).apiUrl).toBe('http://localhost:3000');
  expect(debug({ SAYSLIP_API_URL: 'http://desk.local:3000' }).apiUrl).toBe(
    'http://desk.local:3000',
  );
  expect(() => debug({ SAYSLIP_API_URL: 'desk.local:3000' })).toThrow(
    'SAYSLIP_API_URL',
  );
});
