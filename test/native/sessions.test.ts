import { createSessionStore } from '../../native/sessions';

const id = '7b1f7f0e-5b0c-4a57-9d43-0c6d2f5a9e11';
const session = {
  token: 'token',
  refreshToken: 'refresh',
  user: {
    id,
    email: 'pat@example.com',
    createdAt: '2027-01-07T10:00:00.000Z',
  },
};

function createKeychain() {
  let entry = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
    getGenericPassword: jest.fn(async () => entry),
    setGenericPassword: jest.fn(
      async (_name, password) => (entry = { password }),
    ),
    resetGenericPassword: async () => (entry = false),
  };
}

function newInstall() {
  const values = {};
  return {
    getMany: jest.fn(async () => values),
    setMany: async entries => Object.assign(values, entries),
  };
}

let keychain;
let install;
const launch = () => createSessionStore(keychain, install);
beforeEach(async () => {
  keychain = createKeychain();
  install = newInstall();
  await launch().save(session);
});

test('a session lasts across launches, on this device only', async () => {
  expect(await launch().load()).toEqual(session);
  expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    accessible: 'this device only',
    storage: 'no prompt',
  });
});

test('a reinstall starts signed out, though the keychain survived', async () => {
  install = newInstall();
  expect(await launch().load()).toBeNull();
  expect(await keychain.getGenericPassword()).toBe(false);
});

test('a failed read offers sign-in and erases nothing', async () => {
  keychain.getGenericPassword
    .mockRejectedValueOnce(new Error('Decryption failed'))
    .mockResolvedValueOnce({ password: '{"token":1}' });
  install.getMany.mockRejectedValueOnce(new Error('Database is locked'));
  for (let failure = 0; failure < 3; failure++)
    expect(await launch().load()).toBeNull();
  expect(await launch().load()).toEqual(session);
});

test('a save that the keychain declines is an error', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(launch().save(session)).rejects.toThrow('could not be saved');
});

test('signing out wins over a save still under way', async () => {
  const store = launch();
  await Promise.all([store.save(session), store.clear()]);
  expect(await store.load()).toBeNull();
});
