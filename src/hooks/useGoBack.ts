import { useCallback } from 'react';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that leaves the screen once, however often it is called. */
export function useGoBack(): () => void {
  const navigation = useStackNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}
