import { sessionSchema } from '@sayslip/core';
import type * as KeychainLibrary from 'react-native-keychain';
import type { KeyValueStore, SessionStore } from '../src/device';
import { createTurns } from '../src/models/turns';

type Keychain = Pick<
  typeof KeychainLibrary,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const service = 'com.sayslip.session';
const INSTALLED = 'installed';

/** `install` is storage that goes when the app is removed, as the iOS keychain does not. */
export function createSessionStore(
  keychain: Keychain,
  install: KeyValueStore,
): SessionStore {
  const inTurn = createTurns();

  async function clear() {
    await keychain.resetGenericPassword({ service });
  }

  async function forgetEarlierInstall() {
    const marks = await install.getMany([INSTALLED]);
    if (marks[INSTALLED]) return;
    await clear();
    await install.setMany({ [INSTALLED]: 'true' });
  }

  async function read() {
    await forgetEarlierInstall();
    const entry = await keychain.getGenericPassword({ service });
    return entry ? sessionSchema.parse(JSON.parse(entry.password)) : null;
  }

  return {
    // A new Android phone can inherit the entry without its key. Signing in again replaces it.
    load: () => inTurn(read).catch(() => null),
    save: session =>
      inTurn(async () => {
        await forgetEarlierInstall();
        const saved = await keychain.setGenericPassword(
          'session',
          JSON.stringify(session),
          {
            service,
            accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
          },
        );
        if (!saved) throw new Error('The session could not be saved.');
      }),
    clear: () => inTurn(clear),
  };
}
