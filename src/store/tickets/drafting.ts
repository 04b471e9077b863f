import { DRAFT_DEADLINE_MS, type Draft, type Usage } from '@sayslip/core';
import type { GenericAbortSignal } from 'axios';
import type { DraftOutcome } from '../../models/draftStatus';
import {
  editedSinceRequest,
  type TicketRecord,
} from '../../models/ticketRecord';
import { getKeptDraft, postDraft } from '../../services/drafts';
import { isUnreachable, refusalOf } from '../../services/http';
import { refreshPlan, updatePlan } from '../account/plan';
import { stageAccount } from '../account/staging';
import { save } from '../saving';
import type { Thunk, Tools } from '../types';
import { editLocalWork } from './editing';
import { draftStatusChanged } from './slice';

/** Who would receive the note, and whether the user has agreed to that. Null if the server can't say. */
export const lookUpConsent =
  (): Thunk<Promise<{ provider: string; given: boolean } | null>> =>
  async (dispatch, getState) => {
    if (!getState().account.plan) await dispatch(refreshPlan());
    const { plan, consentedProvider } = getState().account;
    return (
      plan && {
        provider: plan.aiProvider,
        given: plan.aiProvider === consentedProvider,
      }
    );
  };

export const giveConsent =
  (provider: string): Thunk =>
  dispatch => {
    dispatch(stageAccount({ consentedProvider: provider }));
    void dispatch(save());
  };

/** An earlier try with the same key may still be running on the server; its draft is worth the wait. */
async function askUntilAnswered<Reply>(
  { devices }: Tools,
  ask: () => Promise<Reply>,
): Promise<Reply> {
  const giveUpAt = devices.now() + DRAFT_DEADLINE_MS.app;
  for (;;) {
    try {
      return await ask();
    } catch (error) {
      const refusal = refusalOf(error);
      if (refusal?.code !== 'draft_in_flight' || devices.now() > giveUpAt)
        throw error;
      await new Promise<void>(resolve =>
        setTimeout(resolve, 1000 * Math.min(refusal.retryAfterSeconds ?? 1, 2)),
      );
    }
  }
}

/** A draft that was counted but never arrived comes before a new one, even if the note has changed. */
const fetchDraft =
  (record: TicketRecord, signal: GenericAbortSignal): Thunk<Promise<Draft>> =>
  async (dispatch, _getState, tools) => {
    const { id, type, roughNote } = record.ticket;
    let earlier = record.local.draftRequest;
    if (earlier && editedSinceRequest(record)) {
      const { key } = earlier;
      const kept = await askUntilAnswered(tools, () =>
        getKeptDraft(tools.api, key, signal),
      );
      if (kept) {
        void dispatch(refreshPlan());
        return kept;
      }
      earlier = null;
    }

    const request = earlier ?? {
      key: tools.newId(),
      roughNote: roughNote.trim(),
      type,
    };
    await dispatch(editLocalWork(id, { draftRequest: request }));
    const { used, allowance, ...draft } = await askUntilAnswered(tools, () =>
      postDraft(tools.api, request, signal),
    );
    dispatch(updatePlan({ used, allowance }));
    return draft;
  };

const tryDraft =
  (
    record: TicketRecord,
    signal: GenericAbortSignal,
  ): Thunk<Promise<DraftOutcome>> =>
  async dispatch => {
    try {
      const aiDraft = await dispatch(fetchDraft(record, signal));
      await dispatch(editLocalWork(record.ticket.id, { aiDraft }));
      return 'drafted';
    } catch (error) {
      const refusal = refusalOf<Usage>(error);
      if (refusal?.status === 402) {
        dispatch(
          updatePlan({
            used: refusal.body.used,
            allowance: refusal.body.allowance,
          }),
        );
        return 'quotaSpent';
      }
      if (signal.aborted) return 'cancelled';
      if (refusal) return refusal.status === 429 ? 'rateLimited' : 'failed';
      return isUnreachable(error) ? 'unreachable' : 'noReply';
    }
  };

export const requestDraft =
  (id: string): Thunk<Promise<DraftOutcome>> =>
  async (dispatch, getState, { draftCalls }) => {
    const { records, draftStatuses } = getState().tickets;
    const record = records[id];
    // Were two to run, the later draft would replace the earlier unseen.
    if (!record || draftStatuses[id] === 'drafting') return 'cancelled';
    const call = new AbortController();
    draftCalls.set(id, call);
    dispatch(draftStatusChanged({ id, status: 'drafting' }));
    const status = await dispatch(tryDraft(record, call.signal));
    dispatch(draftStatusChanged({ id, status }));
    return status;
  };

export const cancelDraft =
  (id: string): Thunk =>
  (_dispatch, _getState, { draftCalls }) =>
    draftCalls.get(id)?.abort();

/** For a draft that has been accepted or discarded: the next request is a new one. */
export const forgetDraft = (id: string): Thunk<Promise<boolean>> =>
  editLocalWork(id, { draftRequest: null, aiDraft: null });
