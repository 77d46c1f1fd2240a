import { createMoment, type Moment } from '../../domain/calendar';
import type { AppThunk } from '../createAppStore';
import { setToday } from '../slices/progress';

export function readMoment(): AppThunk<Moment> {
  return (_dispatch, _getState, { clock }) => createMoment(clock.getCurrentTime());
}

export function refreshToday(): AppThunk {
  return dispatch => {
    dispatch(setToday(dispatch(readMoment()).day));
  };
}

export function setKeepAwake(isEnabled: boolean): AppThunk {
  return (_dispatch, _getState, { device }) => device.setKeepAwake(isEnabled);
}

export function openSystemSettings(): AppThunk {
  return (_dispatch, _getState, { device }) => device.openSystemSettings();
}
