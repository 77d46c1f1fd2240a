import { EmptyState } from '../../components/molecules/EmptyState';
import { InnerPage } from '../../components/templates/Page';
import { getChapterTitle } from '../../domain/content';
import { isSessionComplete } from '../../domain/session';
import { useGoBack } from '../../hooks/useGoBack';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors';
import { HandoutView } from './components/HandoutView';
import { LearningView } from './components/LearningView';
import { SessionSummary } from './components/SessionSummary';
import { SlideshowView } from './components/SlideshowView';
import { TestView } from './components/TestView';

export function Study() {
  const goBack = useGoBack();
  const catalog = useAppSelector(selectCatalog);
  const { cardSession, test, cards, isResumed } = useAppSelector(state => state.session);
  const subject = test?.attempt ?? cardSession;

  function renderContent() {
    if (test) {
      return <TestView test={test} cards={cards} />;
    }
    if (!cardSession) {
      return (
        <EmptyState
          icon="layers"
          tint="blue"
          title="Nothing left in this filter"
          message="The last card of this session was deleted."
          action={{ label: 'Done', onPress: goBack }}
        />
      );
    }
    if (isSessionComplete(cardSession)) {
      return <SessionSummary session={cardSession} />;
    }
    switch (cardSession.mode) {
      case 'handout':
        return <HandoutView session={cardSession} cards={cards} />;
      case 'slideshow':
        return <SlideshowView session={cardSession} cards={cards} startsPaused={isResumed} />;
      case 'learning':
      case 'random':
        return <LearningView session={cardSession} cards={cards} />;
    }
  }

  return (
    <InnerPage title={subject ? getChapterTitle(catalog, subject.chapterId) : 'Study'}>
      {renderContent()}
    </InnerPage>
  );
}
