import { useMemo } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { EmptyState } from '../../components/molecules/EmptyState';
import { CardList } from '../../components/organisms/CardList';
import { FooterBar, FooterButton } from '../../components/templates/FooterBar';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { EMPTY_LIST_MESSAGES } from '../../domain/card';
import { formatQuantity } from '../../domain/format';
import { useCardList } from '../../hooks/connected/useCardList';
import { useAppSelector } from '../../store/hooks';
import { selectAllChapterIds } from '../../store/selectors';
import type { CriterionSource } from '../../store/thunks/cardLists';
import type { ScreenProps } from '../../types/routes';

export function MyCards({ navigation }: ScreenProps<'MyCards'>) {
  const chapterIds = useAppSelector(selectAllChapterIds);
  const source = useMemo(
    (): CriterionSource => ({ kind: 'criterion', chapterIds, criterion: 'own' }),
    [chapterIds],
  );
  const { query, loadNextPage } = useCardList(source);
  const addAction = { label: 'Add card', onPress: () => navigation.navigate('CardEditor', {}) };

  return (
    <InnerPage title="My Cards">
      <QueryContent query={query}>
        {({ cardIds, cards }) =>
          cardIds.length === 0 ? (
            <EmptyState
              icon="layers"
              tint="blue"
              title={EMPTY_LIST_MESSAGES.own}
              message="Your own cards join the chapter that you choose for them."
              action={addAction}
            />
          ) : (
            <>
              <CardList
                cards={cards}
                header={<AppText color="caption">{formatQuantity(cardIds.length, 'card')}</AppText>}
                onEndReached={loadNextPage}
              />
              <FooterBar isAboveTabBar>
                <FooterButton
                  label="Study"
                  icon="play"
                  variant="secondaryOnPage"
                  onPress={() =>
                    navigation.navigate('ChapterDetail', { chapterId: null, filter: 'own' })
                  }
                />
                <FooterButton {...addAction} icon="plus" />
              </FooterBar>
            </>
          )
        }
      </QueryContent>
    </InnerPage>
  );
}
