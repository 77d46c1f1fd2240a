import type { Settings } from '../../domain/settings';
import { mergeSettings } from '../slices/settings';
import { runWrite, type WriteThunk } from './runWrite';

export function saveSettings(changes: Partial<Settings>): WriteThunk {
  const key = `settings:${JSON.stringify(changes)}`;
  return runWrite(key, async (dispatch, _getState, { repository }) => {
    await repository.updateSettings(changes);
    dispatch(mergeSettings(changes));
  });
}
