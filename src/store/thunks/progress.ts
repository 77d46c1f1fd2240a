import type { ProgressReport } from '../../domain/progress/report';
import type { AsyncAppThunk } from '../createAppStore';
import { selectIsSnapshotCurrent, selectProgressReport } from '../selectors';
import { setSnapshot } from '../slices/progress';
import { showNotice } from '../slices/toast';
import { runWrite, type WriteThunk } from './runWrite';
import { refreshToday } from './system';

/** Reads a new snapshot only if something was written since the last one. */
export function loadProgressReport(): AsyncAppThunk<ProgressReport> {
  return async (dispatch, getState, { repository }) => {
    if (!selectIsSnapshotCurrent(getState())) {
      const { revision } = getState().writes;
      dispatch(setSnapshot({ snapshot: await repository.loadSnapshot(), revision }));
    }
    dispatch(refreshToday());
    return selectProgressReport(getState());
  };
}

export function resetProgress(): WriteThunk {
  return runWrite('reset', async (dispatch, _getState, { repository }) => {
    await repository.resetProgress();
    dispatch(showNotice('Progress reset'));
  });
}
