import {
  DRAFT_DEADLINE_MS,
  type DraftReply,
  type DraftRequest,
} from '@sayslip/core';
import type { GenericAbortSignal } from 'axios';
import type { Api } from './api';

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
