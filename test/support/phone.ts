import { randomBytes } from 'node:crypto';
import { createHttp } from '../../src/services/http';
import { createSessionHost } from '../../src/store/sessionHost';

const LARGEST_READABLE_VALUE = 2 * 1024 * 1024;

export const TINY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

/** Like Android's, it can't read a value over 2 MB. `beforeWrite` may throw to fail a write. */
function memoryStorage(values, beforeWrite) {
  function read(key) {
    if (values.get(key)?.length > LARGEST_READABLE_VALUE)
      throw new Error('Row too big');
    return [key, values.get(key) ?? null];
  }
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(read)),
    async setMany(entries) {
      beforeWrite();
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      beforeWrite();
      keys.forEach(key => values.delete(key));
    },
    clear: async () => values.clear(),
  };
}

/** An imported photo's bytes end in its id, so a test can tell that the right ones arrived. */
export const bytesOfPhoto = id => Buffer.concat([TINY_PNG, Buffer.from(id)]);

function memoryPhotoFolder(files, beforeWrite) {
  function read(id) {
    if (!files.has(id)) throw new Error(`No file for photo ${id}`);
    return files.get(id);
  }
  async function save(id, bytes) {
    beforeWrite();
    files.set(id, Buffer.from(bytes));
  }
  return {
    save,
    add: id => save(id, bytesOfPhoto(id)),
    locate: async id => (files.has(id) ? `memory:${id}` : null),
    readDataUri: async id =>
      `data:image/png;base64,${read(id).toString('base64')}`,
    uploadPart: async id => new Blob([read(id)]),
    async remove(id) {
      beforeWrite();
      files.delete(id);
    },
    removeAll: async () => files.clear(),
  };
}

const folderIn = (folders, name) =>
  folders.get(name) ?? folders.set(name, new Map()).get(name);

/** What outlives a run of the app. Hand the same one to `startPhone` again for a restart. */
export const newHardware = () => ({
  storages: new Map(),
  folders: new Map(),
  session: null,
  online: true,
  clockError: 0,
});

/** The app's real store and services on in-memory devices. */
export async function startPhone(
  apiUrl,
  {
    hardware = newHardware(),
    beforeWrite = () => {},
    devices = {},
    http = createHttp(apiUrl),
  } = {},
) {
  const networkListeners = new Set();
  const host = createSessionHost(
    {
      openStorage: id =>
        memoryStorage(folderIn(hardware.storages, id), beforeWrite),
      openPhotoFolder: id =>
        memoryPhotoFolder(folderIn(hardware.folders, id), beforeWrite),
      sessions: {
        load: async () => hardware.session,
        async save(session) {
          hardware.session = session;
        },
        async clear() {
          hardware.session = null;
        },
      },
      network: {
        watch(listener) {
          networkListeners.add(listener);
          listener(hardware.online);
          return () => networkListeners.delete(listener);
        },
        refresh() {},
      },
      library: { pick: async () => ({ status: 'picked', uris: ['picked'] }) },
      billing: {
        store: 'apple',
        heldPurchases: async () => [],
        watchPurchases: () => () => {},
      },
      region: { country: 'US', currency: 'USD' },
      randomBytes,
      now: () => Date.now() + hardware.clockError,
      ...devices,
    },
    http,
  );
  const account = () => host.getState().account;
  await host.start();
  await account()?.caughtUp;

  return {
    hardware,
    host,
    account,
    dispatch: action => account().store.dispatch(action),
    state: () => account().store.getState(),
    setOnline(online) {
      hardware.online = online;
      networkListeners.forEach(listener => listener(online));
    },
    stop: () => account()?.close(),
  };
}
