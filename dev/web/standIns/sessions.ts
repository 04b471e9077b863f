import type { SessionStore } from '../../../src/device';

const KEY = 'sayslip-dev.session';

export function createSessionStore(): SessionStore {
  return {
    load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
    save: async session => localStorage.setItem(KEY, JSON.stringify(session)),
    clear: async () => localStorage.removeItem(KEY),
  };
}
