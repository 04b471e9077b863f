import { SECOND } from '../src/time';

const TIMEOUT = 8 * SECOND;

export interface StoreReply {
  ok: boolean;
  status: number;
  text: string;
}

/** The time limit covers the body too. Credentials never follow a redirect. */
export async function callStore(
  url: string,
  request: RequestInit,
): Promise<StoreReply> {
  const response = await fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT),
  });
  const { ok, status } = response;
  return { ok, status, text: await response.text() };
}
