import { useMemo } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { EmptyState } from '../../components/molecules/EmptyState';
import { CardList } from '../../components/organisms/CardList';
import { CARD_TOTALS } from '../../components/organisms/progressText';
import { FooterBar, FooterButton } from '../../components/templates/FooterBar';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { EMPTY_LIST_MESSAGES } from '../../domain/card';
import { formatQuantity } from '../../domain/format';
import { useCardList } from '../../hooks/connected/useCardList';
import { useLaunchStudy } from '../../hooks/connected/useLaunchStudy';
import { useAppSelector } from '../../store/hooks';
import { selectDashboardChapterIds } from '../../store/selectors';
import type { CriterionSource } from '../../store/thunks/cardLists';
import { startFixedSet } from '../../store/thunks/startCards';
import type { ScreenProps } from '../../types/routes';

/** Lists exactly the cards that one of the dashboard's totals counts. */
export function CountedCards({ route }: ScreenProps<'CountedCards'>) {
  const { criterion } = route.params;
  const { label, definition, icon, tint } = CARD_TOTALS[criterion];
  const launchStudy = useLaunchStudy();
  const chapterIds = useAppSelector(selectDashboardChapterIds);
  const source = useMemo(
    (): CriterionSource => ({ kind: 'criterion', chapterIds, criterion }),
    [chapterIds, criterion],
  );
  const { query, loadNextPage } = useCardList(source);

  return (
    <InnerPage title={label}>
      <QueryContent query={query}>
        {({ cardIds, cards }) =>
          cardIds.length === 0 ? (
            <EmptyState
              icon={icon}
              tint={tint}
              title={EMPTY_LIST_MESSAGES[criterion]}
              message={definition}
            />
          ) : (
            <>
              <CardList
                cards={cards}
                header={
                  <AppText color="caption">{`${formatQuantity(cardIds.length, 'card')}. ${definition}`}</AppText>
                }
                onEndReached={loadNextPage}
              />
              <FooterBar isAboveTabBar>
                <FooterButton
                  label="Start"
                  icon="play"
                  onPress={() => launchStudy(startFixedSet(null, cardIds))}
                />
              </FooterBar>
            </>
          )
        }
      </QueryContent>
    </InnerPage>
  );
}
