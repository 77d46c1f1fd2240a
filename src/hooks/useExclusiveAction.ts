import { useRef } from 'react';

/** Wraps `action` to ignore calls while it is pending, so that a double tap runs it once. */
export function useExclusiveAction(action: () => Promise<void>): () => Promise<void> {
  const isPendingRef = useRef(false);
  return async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
