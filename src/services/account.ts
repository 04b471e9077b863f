import type { Account, Profile } from '@sayslip/core';
import type { Api } from './api';

export function getAccount(api: Api): Promise<Account> {
  return api.call({ url: '/account' });
}

/** Answers with whichever profile is the later one. */
export function putProfile(api: Api, profile: Profile): Promise<Profile> {
  return api.call({ method: 'PUT', url: '/account/profile', data: profile });
}

export function deleteAccount(api: Api): Promise<void> {
  return api.call({ method: 'DELETE', url: '/account' });
}

export function endSession(api: Api): Promise<void> {
  return api.call({
    method: 'POST',
    url: '/auth/sign-out',
    data: {},
    timeout: 3_000,
  });
}
