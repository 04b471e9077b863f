import { useSyncExternalStore } from 'react';
import type { SessionHost, SessionState } from '../store/sessionHost';
import { requiredContext } from './requiredContext';

export const [SessionContext, useSessionHost] =
  requiredContext<SessionHost>('SessionContext');

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionHost();
  return useSyncExternalStore(subscribe, getState);
}
