import {
  DRAFT_DEADLINE_MS,
  type DraftReply,
  type DraftRequest,
  type Usage,
} from '@sayslip/core';
import type { GenericAbortSignal } from 'axios';
import { postDraft } from '../../services/drafts';
import { isUnreachable, refusalOf } from '../../services/http';
import { refreshPlan, updatePlan } from '../account/plan';
import { stageAccount } from '../account/staging';
import { save } from '../saving';
import type { Thunk, Tools } from '../types';
import { editLocalWork } from './editing';

export type DraftFailure = 'unreachable' | 'rateLimited' | 'failed' | 'noReply';
export type DraftOutcome =
  'drafted' | 'cancelled' | 'quotaSpent' | DraftFailure;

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

/** An earlier try with this key may still be running on the server; its draft is worth the wait. */
async function askUntilAnswered(
  { api, devices }: Tools,
  request: DraftRequest & { key: string },
  signal: GenericAbortSignal,
): Promise<DraftReply> {
  const giveUpAt = devices.now() + DRAFT_DEADLINE_MS.app;
  for (;;) {
    try {
      return await postDraft(api, request, signal);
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

export const requestDraft =
  (id: string, signal: GenericAbortSignal): Thunk<Promise<DraftOutcome>> =>
  async (dispatch, getState, tools) => {
    const record = getState().tickets.records[id];
    if (!record) return 'cancelled';
    const { type } = record.ticket;
    const roughNote = record.ticket.roughNote.trim();
    const earlier = record.local.draftRequest;
    const request =
      earlier?.roughNote === roughNote && earlier.type === type
        ? earlier
        : { key: tools.newId(), roughNote, type };
    await dispatch(editLocalWork(id, { draftRequest: request }));

    try {
      const { used, allowance, ...aiDraft } = await askUntilAnswered(
        tools,
        request,
        signal,
      );
      dispatch(updatePlan({ used, allowance }));
      await dispatch(editLocalWork(id, { draftRequest: null, aiDraft }));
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
