import { setImmediate } from 'node:timers/promises';
import { createStorageOpener } from '../../native/storage';

function createOpener() {
  const databases = {};
  return createStorageOpener(name => {
    const rows = (databases[name] ??= {});
    const limited = keys => {
      if (keys.length > 999) throw new Error('too many SQL variables');
      return keys;
    };
    return {
      getAllKeys: async () => Object.keys(rows),
      getMany: async keys =>
        Object.fromEntries(limited(keys).map(key => [key, rows[key] ?? null])),
      removeMany: async keys => limited(keys).forEach(key => delete rows[key]),
      async setMany(entries) {
        if (entries.ticket === 'slow') await setImmediate();
        if (entries.ticket === 'huge') throw new Error('disk is full');
        Object.assign(rows, entries);
      },
    };
  });
}

test('more keys than one query takes are read and removed', async () => {
  const store = createOpener()('a');
  const entries = Object.fromEntries(
    Array.from({ length: 2001 }, (_, n) => [`key${n}`, `${n}`]),
  );
  await store.setMany(entries);
  expect(await store.getMany(Object.keys(entries))).toEqual(entries);
  await store.removeMany(Object.keys(entries).slice(1));
  expect(await store.getAllKeys()).toEqual(['key0']);
});

test('the last write wins, past a slow one and a failed one', async () => {
  const store = createOpener()('a');
  const writes = await Promise.allSettled(
    ['slow', 'huge', 'last'].map(ticket => store.setMany({ ticket })),
  );
  expect(writes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(await store.getMany(['ticket'])).toEqual({ ticket: 'last' });
});

test('accounts share nothing', async () => {
  const open = createOpener();
  await open('a').setMany({ ticket: 'mine' });
  expect(await open('b').getAllKeys()).toEqual([]);
  expect(await open('a').getAllKeys()).toEqual(['ticket']);
});
