import { formatError } from '../../domain/format';
import type { AsyncAppThunk } from '../createAppStore';
import { setCatalog, setStartupError } from '../slices/library';
import { mergeSettings } from '../slices/settings';
import { readMoment, refreshToday } from './system';

export function startApp(): AsyncAppThunk {
  return async (dispatch, _getState, { repository }) => {
    dispatch(setStartupError(null));
    try {
      await repository.openDatabase(dispatch(readMoment()));
      dispatch(refreshToday());
      dispatch(mergeSettings(await repository.loadSettings()));
      dispatch(setCatalog(await repository.loadCatalog()));
    } catch (error) {
      dispatch(setStartupError(formatError(error)));
    }
  };
}
