import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { refreshToday } from '../../store/thunks/system';
import { useIsForeground } from '../useIsForeground';

// Polling also catches time-zone and clock changes, which a timeout set for midnight would miss.
const POLL_INTERVAL_MS = 5000;

/** Keeps the store's `today` current while the app is in the foreground. */
export function useDateRefresh(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    dispatch(refreshToday());
    const intervalId = setInterval(() => dispatch(refreshToday()), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isForeground]);
}
