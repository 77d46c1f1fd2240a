import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { formatError } from '../../domain/format';
import type { AsyncAppThunk } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { QueryState } from '../queryState';

/**
 * Runs a read-only thunk while the screen is focused, and again after each write, date change or
 * change of `argument`. The result of a superseded run is dropped.
 */
export function useStoreQuery<Argument, Data>(
  createQuery: (argument: Argument) => AsyncAppThunk<Data>,
  argument: Argument,
): QueryState<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // Null while unfocused, so that a rating does not re-render the screens beneath the session.
  const revision = useAppSelector(state => (isFocused ? state.writes.revision : null));
  const today = useAppSelector(selectToday);
  const [data, setData] = useState<Data>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (revision === null) {
      return;
    }
    let isCurrent = true;
    dispatch(createQuery(argument)).then(
      result => {
        if (isCurrent) {
          setData(result);
          setErrorMessage(null);
        }
      },
      error => {
        if (isCurrent) {
          setErrorMessage(formatError(error));
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createQuery, argument, revision, today, retryCount]);

  return { data, errorMessage, retryQuery: () => setRetryCount(retryCount + 1) };
}
