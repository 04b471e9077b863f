import { statusChanged } from './sync/slice';
import type { Thunk } from './types';

/** Writes all that is staged. A failure stays on screen until a later write succeeds. */
export const save =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { disk }) => {
    const saveFailed = await disk.flush().then(
      () => false,
      () => true,
    );
    if (saveFailed !== getState().sync.saveFailed)
      dispatch(statusChanged({ saveFailed }));
    return !saveFailed;
  };

export const saveOrThrow = (): Thunk<Promise<void>> => async dispatch => {
  if (!(await dispatch(save()))) throw new Error('The phone refused a write');
};
