import type { AsyncAppThunk } from '../createAppStore';
import { selectIsWritePending } from '../selectors';
import { showError } from '../slices/toast';
import { beginWrite, endWrite } from '../slices/writes';

type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };
export type WriteThunk<Value = void> = AsyncAppThunk<WriteResult<Value>>;

/**
 * Wraps every thunk that writes. A call is ignored while another with the same `key` is pending,
 * so repeated taps write once. A failure shows the toast instead of rejecting. `write` must
 * change the store only after its repository call has resolved.
 */
export function runWrite<Value>(key: string, write: AsyncAppThunk<Value>): WriteThunk<Value> {
  return async (dispatch, getState) => {
    if (selectIsWritePending(getState(), key)) {
      return { isSaved: false };
    }
    dispatch(beginWrite(key));
    try {
      const value = await dispatch(write);
      dispatch(endWrite({ key, isSaved: true }));
      return { isSaved: true, value };
    } catch {
      dispatch(endWrite({ key, isSaved: false }));
      dispatch(showError("Couldn't save, try again"));
      return { isSaved: false };
    }
  };
}
