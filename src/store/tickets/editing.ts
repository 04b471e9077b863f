import { newTicket, nextTicketNumber, type Ticket } from '@sayslip/core';
import { NO_LOCAL_WORK, type LocalWork } from '../../models/ticketRecord';
import { currentTime, timeOfEdit } from '../clock';
import { save } from '../saving';
import type { Thunk } from '../types';
import { recordHeld } from './slice';
import { stageLocalWork, stageOwnChange } from './staging';

/** The new ticket is neither saved nor numbered until something is typed into it. */
export const startTicket =
  (): Thunk<string> =>
  (dispatch, getState, { newId }) => {
    const taxPercent = getState().account.profile.taxPercent || '0';
    const ticket = newTicket({
      id: newId(),
      number: 0,
      taxPercent,
      createdAt: dispatch(currentTime()),
    });
    dispatch(recordHeld({ ticket, local: NO_LOCAL_WORK }));
    return ticket.id;
  };

/** Changes an open draft and saves it. Does nothing to a locked ticket. */
export const editTicket =
  (
    id: string,
    changes: Partial<Ticket> | ((ticket: Ticket) => Partial<Ticket>),
  ): Thunk =>
  (dispatch, getState, { disk, now }) => {
    const record = getState().tickets.records[id];
    if (record?.ticket.status !== 'draft') return;
    const changed =
      typeof changes === 'function' ? changes(record.ticket) : changes;
    const ticket = {
      ...record.ticket,
      ...changed,
      updatedAt: timeOfEdit(now(), record.ticket),
    };
    if (ticket.number === 0 && Object.keys(changed).join() === 'type') {
      dispatch(recordHeld({ ...record, ticket }));
      return;
    }
    dispatch(
      stageOwnChange({
        ...ticket,
        number:
          ticket.number || nextTicketNumber(disk.counters().highestNumber),
      }),
    );
    void dispatch(save());
  };

export const editLocalWork =
  (id: string, changes: Partial<LocalWork>): Thunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const local = getState().tickets.records[id]?.local;
    if (local) dispatch(stageLocalWork(id, { ...local, ...changes }));
    return dispatch(save());
  };
