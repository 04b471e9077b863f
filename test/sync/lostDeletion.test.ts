import { DAY } from '../../server/src/time';
import { writeDraft } from '../support/offlinePhone';
import { ticketsOnPhone, until } from './support/helpers';
import { faults, setUpSite, sign, sync } from './support/site';

const site = setUpSite();

async function restartAndBeSignedOut(phone) {
  const again = await site.restart(phone);
  await until(() => again.host.getState().status === 'signedOut');
  return again;
}

test('an account deletion whose reply was lost still clears the phone', async () => {
  const phone = await site.newPhone();
  await sign(phone, writeDraft(phone));
  await sync(phone);
  phone.intercept('DELETE /account', faults.lostReply);
  await expect(phone.host.deleteAccount()).rejects.toThrow();

  await restartAndBeSignedOut(phone);
  expect(phone.hardware.storages.get(site.user.user.id).size).toBe(0);
});

test('one that never arrived costs no unsent work when the session later lapses', async () => {
  const phone = await site.newPhone();
  phone.intercept('', faults.noSignal);
  await expect(phone.host.deleteAccount()).rejects.toThrow();
  const signed = await sign(phone, writeDraft(phone));
  site.server.clock.advance(400 * DAY);

  const again = await site.signIn(await restartAndBeSignedOut(phone));
  expect(await ticketsOnPhone(again)).toEqual([signed]);
});
