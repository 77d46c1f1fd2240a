import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/queryState';
import { ErrorState } from '../molecules/ErrorState';
import { LoadingBlocks } from '../molecules/LoadingBlocks';

const LIST_LOADING_HEIGHTS = [120, 120, 120, 120];

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  loadingHeights?: number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryContent<Data>({
  query,
  loadingHeights = LIST_LOADING_HEIGHTS,
  children,
}: QueryContentProps<Data>) {
  if (query.errorMessage !== null) {
    return (
      <ErrorState
        title="Couldn't load this"
        cause={query.errorMessage}
        onRetry={query.retryQuery}
      />
    );
  }
  return query.data === undefined ? (
    <LoadingBlocks heights={loadingHeights} />
  ) : (
    children(query.data)
  );
}
