import type { Thunk } from './types';

export const currentTime =
  (): Thunk<string> =>
  (_dispatch, _getState, { now }) =>
    new Date(now()).toISOString();

/** An edit is always dated after the version that it edits, whatever the clock says. */
export function timeOfEdit(now: number, edited: { updatedAt: string }): string {
  return new Date(
    Math.max(now, Date.parse(edited.updatedAt) + 1),
  ).toISOString();
}
