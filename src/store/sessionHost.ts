import type { Session } from '@sayslip/core';
import type { AxiosInstance } from 'axios';
import type { Devices } from '../device';
import { deleteAccount, endSession } from '../services/account';
import { requestCode, verifyCode } from '../services/auth';
import { stageAccount } from './account/staging';
import { NewerFormatError } from './disk/accountDisk';
import { openAccount, type OpenAccount } from './openAccount';
import { save, saveOrThrow } from './saving';

export type SessionState =
  | { status: 'starting' }
  | {
      status: 'signedOut';
      /** Set when the server ended the session. */
      expiredEmail?: string;
    }
  | { status: 'signedIn'; account: OpenAccount }
  | { status: 'unreadable'; needsUpdate: boolean };

/** Who is signed in, and the ways in and out. */
export interface SessionHost {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Opens the stored session's data, with no need for a connection. */
  start(): Promise<void>;
  /** Ends background work, and leaves the user signed in. */
  stop(): void;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Unsent work stays on the phone for that account. Rejects if it can't be saved first. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSessionHost(
  devices: Devices,
  http: AxiosInstance,
): SessionHost {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'starting' };

  function setState(next: SessionState): void {
    state = next;
    listeners.forEach(listener => listener());
  }

  async function enter(session: Session): Promise<void> {
    try {
      setState({
        status: 'signedIn',
        account: await openAccount({ devices, http, session, onSignedOut }),
      });
    } catch (error) {
      setState({
        status: 'unreadable',
        needsUpdate: error instanceof NewerFormatError,
      });
    }
  }

  function onSignedOut(): void {
    if (state.status !== 'signedIn') return;
    const { account, sync } = state.account.store.getState();
    // A session that dies after an unanswered deletion means that the deletion went through.
    const erase =
      account.deletionAsked && Object.keys(sync.outbox).length === 0;
    // A session left in the keychain is dead already, and is refused again at the next start.
    leave(erase ? { erase } : { expiredEmail: account.user.email }).catch(
      () => {},
    );
  }

  async function leave({
    erase,
    expiredEmail,
  }: { erase?: boolean; expiredEmail?: string } = {}): Promise<void> {
    if (state.status !== 'signedIn') return;
    const { store, tools, close } = state.account;
    close();
    try {
      await store.dispatch(save());
      if (erase) {
        await tools.photos.removeAll();
        await devices.openStorage(store.getState().account.user.id).clear();
      }
      await devices.sessions.clear();
    } finally {
      setState({ status: 'signedOut', expiredEmail });
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async start() {
      // A restored Android backup leaves a keychain that can't be read. Signing in again mends it.
      const session = await devices.sessions.load().catch(() => null);
      if (session) await enter(session);
      else setState({ status: 'signedOut' });
    },
    stop() {
      if (state.status === 'signedIn') state.account.close();
    },
    requestCode: email => requestCode(http, email),
    async signIn(email, code) {
      const session = await verifyCode(http, email, code);
      await devices.sessions.save(session);
      await enter(session);
    },
    async signOut() {
      if (state.status !== 'signedIn') return;
      const { store, tools } = state.account;
      await store.dispatch(saveOrThrow());
      // Signing out works offline too; the server's side of the session then lapses by itself.
      await endSession(tools.api).catch(() => {});
      await leave();
    },
    async deleteAccount() {
      if (state.status !== 'signedIn') return;
      const { store, tools } = state.account;
      store.dispatch(stageAccount({ deletionAsked: true }));
      await store.dispatch(save());
      await deleteAccount(tools.api);
      await leave({ erase: true });
    },
  };
}
