import {
  approveTicket,
  deletedVersionOf,
  localUtcOffset,
  reopenTicket,
  type Approval,
  type Ticket,
} from '@sayslip/core';
import { NO_LOCAL_WORK } from '../../models/ticketRecord';
import { currentTime } from '../clock';
import { save } from '../saving';
import { enqueue } from '../sync/outbox';
import type { Thunk } from '../types';
import { openTicket } from './loading';
import { recordHeld } from './slice';
import { stageLocalWork, stageOwnChange, stageTickets } from './staging';

/** Without `approvedAt`, it was approved just now. */
export type GivenApproval = Pick<Approval, 'method' | 'approverName'> &
  Partial<Pick<Approval, 'approvedAt' | 'signatureSvg' | 'channel' | 'note'>>;

/**
 * Locks `shown`, the very version that the customer read, whatever sync has brought since.
 * If the one write fails, the ticket stays a draft and this answers false.
 */
export const approve =
  (shown: Ticket, given: GivenApproval): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { newId }) => {
    const { tickets, sync } = getState();
    const before = tickets.records[shown.id] ?? {
      ticket: shown,
      local: NO_LOCAL_WORK,
    };
    // An approval from elsewhere is safe on the server, which keeps both. An unsent one isn't.
    if (before.ticket.approval && sync.outbox[shown.id]) return true;
    const recordedAt = dispatch(currentTime());
    const approvedAt = given.approvedAt ?? recordedAt;
    const screenshots =
      given.method === 'writtenReply' ? before.local.screenshots : [];
    const approval = {
      signatureSvg: null,
      channel: null,
      note: '',
      ...given,
      id: newId(),
      approvedAt,
      recordedAt,
      utcOffsetMinutes: localUtcOffset(approvedAt),
    };

    dispatch(recordHeld(before));
    dispatch(
      stageOwnChange(
        approveTicket(shown, approval, getState().account.profile, screenshots),
      ),
    );
    for (const { id } of screenshots) dispatch(enqueue({ kind: 'photo', id }));
    dispatch(stageLocalWork(shown.id, NO_LOCAL_WORK));
    if (await dispatch(save())) return true;

    dispatch(stageOwnChange(before.ticket));
    dispatch(stageLocalWork(shown.id, before.local));
    return false;
  };

/** Voids an approved ticket, and answers with the id of its next revision, opened. */
export const reopen =
  (id: string): Thunk<Promise<string>> =>
  async (dispatch, _getState, { disk }) => {
    const { ticket } = await dispatch(openTicket(id));
    const { voided, next } = reopenTicket(ticket, dispatch(currentTime()));
    dispatch(stageOwnChange(voided));
    // Another device's reopening may have arrived ahead of its voiding.
    if (!disk.hasTicket(next.id)) dispatch(stageOwnChange(next));
    await dispatch(save());
    await dispatch(openTicket(next.id));
    return next.id;
  };

export const removeTicket =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { disk }) => {
    const { ticket } = await dispatch(openTicket(id));
    if (disk.hasTicket(id))
      dispatch(
        enqueue({ kind: 'deletion', id, version: deletedVersionOf(ticket) }),
      );
    dispatch(stageLocalWork(id, NO_LOCAL_WORK));
    dispatch(stageTickets([], [id]));
    await dispatch(save());
  };
