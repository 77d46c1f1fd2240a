import type { ProgressReport } from '../../domain/progress/report';
import { useAppSelector } from '../../store/hooks';
import { selectIsSnapshotCurrent, selectProgressReport } from '../../store/selectors';
import { loadProgressReport } from '../../store/thunks/progress';
import type { QueryState } from '../queryState';
import { useStoreQuery } from './useStoreQuery';

export function useProgressReport(): QueryState<ProgressReport> {
  const query = useStoreQuery(loadProgressReport, undefined);
  // A new screen starts from the store's report, if that is current, instead of a loading state.
  const data = useAppSelector(
    state =>
      query.data ?? (selectIsSnapshotCurrent(state) ? selectProgressReport(state) : undefined),
  );
  return { ...query, data };
}
