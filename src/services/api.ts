import { SERVER_TIME_HEADER, type Session } from '@sayslip/core';
import {
  CanceledError,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { SessionStore } from '../device';
import { refreshSession } from './auth';
import { refusalOf } from './http';

/** Calls made as one signed-in user. */
export interface Api {
  call<Reply>(request: AxiosRequestConfig): Promise<Reply>;
  /** From here on no call starts, and no reply is handed over. */
  close(): void;
}

interface ApiOptions {
  http: AxiosInstance;
  session: Session;
  sessions: SessionStore;
  onSignedOut(): void;
  onServerTime(epochMs: number): void;
}

export function createApi({
  http,
  session,
  sessions,
  onSignedOut,
  onServerTime,
}: ApiOptions): Api {
  let current = session;
  let refreshing: Promise<void> | null = null;
  let closed = false;

  function assertOpen(): void {
    if (closed) throw new CanceledError('Signed out');
  }

  async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    assertOpen();
    const response = await http.request<Reply>({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${current.token}` },
    });
    assertOpen();
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // A Wi-Fi sign-in page also answers 200, and must not pass for a stored ticket.
    if (!serverTime)
      throw new Error('The reply did not come from the Sayslip server');
    onServerTime(serverTime);
    return response.data;
  }

  async function refresh(): Promise<void> {
    const next = await refreshSession(http, current.refreshToken);
    assertOpen();
    current = next;
    await sessions.save(next);
  }

  async function call<Reply>(request: AxiosRequestConfig): Promise<Reply> {
    const sentAs = current;
    try {
      return await send(request);
    } catch (error) {
      if (closed || !isAxiosError(error) || error.response?.status !== 401)
        throw error;
    }
    try {
      // Calls that fail together share one refresh, since each refresh token works once.
      if (sentAs === current) {
        refreshing ??= refresh().finally(() => (refreshing = null));
      }
      await refreshing;
      return await send(request);
    } catch (error) {
      if (!closed && refusalOf(error)?.status === 401) onSignedOut();
      throw error;
    }
  }

  return {
    call,
    close() {
      closed = true;
    },
  };
}
