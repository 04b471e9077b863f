import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';

export async function until(isDone) {
  for (let tries = 0; !(await isDone()); tries += 1) {
    if (tries > 3000) throw new Error(`This never came true: ${isDone}`);
    await sleep(10);
  }
}

/** Stops the timers behind "after a change" and backoff, so that only the test starts a sync. */
export function holdTimers() {
  jest.useFakeTimers({
    doNotFake: [
      ...['Date', 'hrtime', 'performance', 'nextTick', 'queueMicrotask'],
      ...['setImmediate', 'clearImmediate', 'setInterval', 'clearInterval'],
    ],
  });
}

export const byId = tickets =>
  [...tickets].sort((a, b) => a.id.localeCompare(b.id));

export async function ticketsOnServer(user, since = 0) {
  const { body } = await user.call('GET', `/tickets?since=${since}`);
  const rest = body.more ? await ticketsOnServer(user, body.cursor) : [];
  return byId([...body.tickets, ...rest]);
}

/** The stored body of every listed ticket. */
export function ticketsOnPhone(phone) {
  const { disk } = phone.account().tools;
  return Promise.all(
    byId(phone.state().tickets.summaries).map(
      async ({ id }) => (await disk.readRecord(id))?.ticket,
    ),
  );
}

export const unsentOn = phone => Object.values(phone.state().sync.outbox);

/** By photo id. */
export const filesOn = phone =>
  Object.fromEntries(phone.hardware.folders.get(phone.state().account.user.id));
