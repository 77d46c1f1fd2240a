import { StackActions, useRoute } from '@react-navigation/native';
import { useAppDispatch } from '../../store/hooks';
import type { LaunchOutcome, LaunchThunk } from '../../store/thunks/runLaunch';
import type { StackParams } from '../../types/routes';
import { useStackNavigation } from '../useStackNavigation';

type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

function getRoute(outcome: LaunchOutcome): Route {
  switch (outcome.kind) {
    case 'active':
      return { name: 'Study', params: undefined };
    case 'finishedTest':
      return { name: 'TestResults', params: { attemptId: outcome.attemptId } };
    case 'empty': {
      const { chapterId, filter } = outcome.selection;
      return { name: 'ChapterDetail', params: { chapterId, filter, isExhausted: true } };
    }
  }
}

/** Returns a function that starts or resumes a session and then opens the screen for it. */
export function useLaunchStudy(method: 'push' | 'replace' | 'popTo' = 'push') {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const currentRoute = useRoute();

  return async function launchStudy(launch: LaunchThunk): Promise<void> {
    // A screen still receives taps during the transition away from it.
    if (!navigation.isFocused()) {
      return;
    }
    const result = await dispatch(launch);
    if (!result.isSaved || !navigation.isFocused()) {
      return;
    }
    const { name, params } = getRoute(result.value);
    if (name !== currentRoute.name) {
      navigation.dispatch(StackActions[method](name, params));
    }
  };
}
