import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  jest,
} from '@jest/globals';
import { AxiosError, getAdapter } from 'axios';
import { DAY } from '../../../server/src/time';
import { createHttp } from '../../../src/services/http';
import { save } from '../../../src/store/saving';
import { syncNow } from '../../../src/store/sync/triggers';
import { approve } from '../../../src/store/tickets/lifecycle';
import { openTicket } from '../../../src/store/tickets/loading';
import { addCameraPhoto } from '../../../src/store/tickets/photos';
import { recordOn, SIGNED } from '../../support/offlinePhone';
import { startPhone } from '../../support/phone';
import { startTestServer } from '../../support/server';
import { holdTimers, ticketsOnServer } from './helpers';

const overHttp = getAdapter('http');

/** What can become of a call. Each is handed `send`, which passes the call on to the server. */
export const faults = {
  noSignal: () =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  timeout: () =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  lostReply: send => send().then(faults.noSignal, faults.noSignal),
  answer: (status, data) => async () => {
    const response = { status, data, headers: {} };
    if (status < 300) return response;
    throw new AxiosError('Refused', undefined, undefined, undefined, response);
  },
};

/** Gives each test of a file a new account, and phones to use it on, against one real server. */
export function setUpSite() {
  const phones = [];

  async function start(options = {}) {
    const http = createHttp(site.server.url);
    const calls = [];
    let interception = null;
    http.defaults.adapter = config => {
      const call = `${config.method.toUpperCase()} ${config.url}`;
      const send = () => overHttp(config);
      calls.push(call);
      return interception && call.startsWith(interception.start)
        ? interception.fault(send)
        : send();
    };
    const phone = {
      ...(await startPhone(site.server.url, { ...options, http })),
      /** Such as "GET /tickets". */
      calls,
      intercept(callStart, fault) {
        interception = { start: callStart, fault };
      },
      stopIntercepting() {
        interception = null;
      },
    };
    phones.push(phone);
    return phone;
  }

  const site = {
    server: null,
    user: null,
    start,
    stored: () => ticketsOnServer(site.user),
    async signIn(phone, email = site.user.user.email) {
      await phone.host.requestCode(email);
      const [code] = site.server.mails.at(-1).text.match(/\b\d{6}\b/);
      await phone.host.signIn(email, code);
      await phone.account().caughtUp;
      return phone;
    },
    newPhone: async options => site.signIn(await start(options)),
    async restart(phone) {
      await phone.dispatch(save());
      phone.stop();
      return start({ hardware: phone.hardware });
    },
  };

  beforeAll(async () => {
    site.server = await startTestServer();
  });
  beforeEach(async () => {
    // All tests ask for their codes from one address, which may only have so many in a day.
    site.server.clock.advance(DAY);
    site.user = await site.server.signIn(`${randomUUID()}@example.com`);
    holdTimers();
  });
  afterEach(() => {
    phones.splice(0).forEach(phone => phone.stop());
    jest.useRealTimers();
  });
  afterAll(() => site.server.close());
  return site;
}

/** Syncs each phone in turn, photos included. */
export async function sync(...phones) {
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.dispatch(syncNow());
    await phone.account()?.tools.lanes.photos.runNow();
  }
}

export async function sign(phone, id, given = {}) {
  const { ticket } = await phone.dispatch(openTicket(id));
  await phone.dispatch(approve(ticket, { ...SIGNED, ...given }));
  return recordOn(phone, id).ticket;
}

/** Answers with the photo's id. */
export async function takePhoto(phone, ticketId) {
  await phone.dispatch(openTicket(ticketId));
  await phone.dispatch(addCameraPhoto(ticketId, 'camera'));
  return recordOn(phone, ticketId).ticket.photos.at(-1).id;
}
