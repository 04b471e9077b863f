import { forgetDraft, requestDraft } from '../../src/store/tickets/drafting';
import { editTicket } from '../../src/store/tickets/editing';
import { openTicket } from '../../src/store/tickets/loading';
import { recordOn, writeDraft } from '../support/offlinePhone';
import { faults, setUpSite } from '../sync/support/site';

const site = setUpSite();
const EDIT = { roughNote: 'Move four outlets higher' };
let phone, id;

beforeEach(async () => {
  phone = await site.newPhone();
  id = writeDraft(phone, { roughNote: 'Move three outlets higher' });
});

async function failOnce(call, fault) {
  phone.intercept(call, fault);
  expect(await phone.dispatch(requestDraft(id))).toBe('unreachable');
  phone.stopIntercepting();
}

const used = async () =>
  (await site.user.call('GET', '/account')).body.usage.used;

async function expectDraft(words, usedAfter) {
  expect(await phone.dispatch(requestDraft(id))).toBe('drafted');
  expect(recordOn(phone, id).local.aiDraft.scope).toContain(words);
  expect(await used()).toBe(usedAfter);
}

test.each([EDIT, { type: 'tm' }])(
  'a lost draft arrives for nothing after a restart and the edit %j',
  async edit => {
    await failOnce('POST /ai/draft', faults.lostReply);
    phone = await site.restart(phone);
    await phone.dispatch(openTicket(id));
    phone.dispatch(editTicket(id, edit));
    await expectDraft('three outlets', 1);
  },
);

test("a lost draft that was the month's last outlives a failed try to fetch it", async () => {
  for (const usedAfter of [1, 2]) {
    await expectDraft('three outlets', usedAfter);
    await phone.dispatch(forgetDraft(id));
  }
  await failOnce('POST /ai/draft', faults.lostReply);
  phone.dispatch(editTicket(id, EDIT));
  await failOnce('GET /ai/draft', faults.noSignal);
  await expectDraft('three outlets', 3);
});

test('the edited note is drafted if the earlier request never arrived', async () => {
  await failOnce('POST /ai/draft', faults.noSignal);
  phone.dispatch(editTicket(id, EDIT));
  await expectDraft('four outlets', 1);
});

test('a ticket has one request at a time', async () => {
  const first = phone.dispatch(requestDraft(id));
  phone.dispatch(editTicket(id, EDIT));
  expect(await phone.dispatch(requestDraft(id))).toBe('cancelled');
  expect(await first).toBe('drafted');
  expect(await used()).toBe(1);
});
