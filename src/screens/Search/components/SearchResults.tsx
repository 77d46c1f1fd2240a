import { memo, useMemo } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Row } from '../../../components/atoms/Flex';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { PillGroup } from '../../../components/molecules/PillGroup';
import { CardList } from '../../../components/organisms/CardList';
import { QueryContent } from '../../../components/templates/QueryContent';
import { ScrollContent } from '../../../components/templates/ScrollContent';
import { formatQuantity } from '../../../domain/format';
import type { SearchSort } from '../../../domain/search/query';
import { useCardList } from '../../../hooks/connected/useCardList';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setFilters } from '../../../store/slices/filters';
import type { SearchSource } from '../../../store/thunks/cardLists';
import { styles } from '../styles';

const SORTS: SearchSort[] = ['topic', 'alphabetical'];
const SORT_LABELS: Record<SearchSort, string> = { topic: 'By topic', alphabetical: 'A to Z' };

export const SearchResults = memo(({ terms }: { terms: string[] }) => {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => state.filters.searchSort);
  const requestedSource = useMemo(
    (): SearchSource => ({ kind: 'search', terms, sort }),
    [terms, sort],
  );
  const { query, loadNextPage } = useCardList(requestedSource);
  useAnnouncement(query.data ? formatQuantity(query.data.cardIds.length, 'result') : null);

  function renderHeader(resultCount: number) {
    return (
      <Row wraps style={styles.resultsHeader}>
        <AppText variant="button" style={styles.resultCount}>
          {formatQuantity(resultCount, 'result')}
        </AppText>
        <PillGroup
          label="Sort order"
          options={SORTS}
          optionLabels={SORT_LABELS}
          value={sort}
          onChange={searchSort => dispatch(setFilters({ searchSort }))}
        />
      </Row>
    );
  }

  return (
    <QueryContent query={query}>
      {({ source, cardIds, cards }) =>
        cardIds.length === 0 ? (
          <ScrollContent>
            <EmptyState
              icon="searchX"
              tint="orange"
              title="No cards found"
              message="Check the spelling, or try fewer words."
            />
          </ScrollContent>
        ) : (
          <CardList
            // New results start at the top of the list.
            key={source.terms.join(' ')}
            cards={cards}
            terms={source.terms}
            header={renderHeader(cardIds.length)}
            onEndReached={loadNextPage}
          />
        )
      }
    </QueryContent>
  );
});
