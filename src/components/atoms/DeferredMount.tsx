import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts content that starts off screen in a background render, so the visible part is drawn first. */
export function DeferredMount({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
