import {
  DRAFT_DEADLINE_MS,
  type Draft,
  type DraftReply,
  type DraftRequest,
} from '@sayslip/core';
import type { GenericAbortSignal } from 'axios';
import type { Api } from './api';
import { refusalOf } from './http';

export function postDraft(
  api: Api,
  { key, ...data }: DraftRequest & { key: string },
  signal: GenericAbortSignal,
): Promise<DraftReply> {
  return api.call({
    method: 'POST',
    url: '/ai/draft',
    headers: { 'Idempotency-Key': key },
    timeout: DRAFT_DEADLINE_MS.app,
    data,
    signal,
  });
}

/** Null if no draft was counted for this key. */
export async function getKeptDraft(
  api: Api,
  key: string,
  signal: GenericAbortSignal,
): Promise<Draft | null> {
  try {
    return await api.call({ url: '/ai/draft', params: { key }, signal });
  } catch (error) {
    if (refusalOf(error)?.status === 404) return null;
    throw error;
  }
}
