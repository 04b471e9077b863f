import { randomUUID } from 'node:crypto';
import { signatureToSvg } from '@sayslip/core';
import { editTicket, startTicket } from '../../src/store/tickets/editing';
import { newHardware, startPhone } from './phone';
import { laborLine, scribble } from './tickets';

export const SIGNED = {
  method: 'signature',
  approverName: 'Dana R.',
  signatureSvg: signatureToSvg(scribble),
};

const offlineHardware = () => ({
  ...newHardware(),
  online: false,
  session: {
    token: 't',
    refreshToken: 'r',
    user: { id: randomUUID(), email: 'sam@example.com' },
  },
});

/** A phone that signed in earlier and has no connection now. */
export const startOfflinePhone = (options = {}) =>
  startPhone('', {
    hardware: offlineHardware(),
    http: { request: () => Promise.reject(new Error('Offline')) },
    ...options,
  });

export const recordOn = (phone, id) => phone.state().tickets.records[id];

/** Makes a draft that is ready for approval, and answers with its id. */
export function writeDraft(phone, fields = {}) {
  const id = phone.dispatch(startTicket());
  phone.dispatch(
    editTicket(id, {
      jobName: 'Kitchen',
      customerName: 'Dana R.',
      scope: 'Move outlets.',
      laborLines: [laborLine()],
      ...fields,
    }),
  );
  return id;
}
