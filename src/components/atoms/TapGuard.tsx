import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

/** The platforms' double-tap timeout. */
export const TAP_GUARD_MS = 300;

const TapGuardContext = createContext(false);

/**
 * Disables the controls inside it for `TAP_GUARD_MS` after it mounts, so that the second tap of
 * a double tap cannot press a control that the first tap revealed.
 */
export function TapGuard({ children }: PropsWithChildren) {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <TapGuardContext value={isGuarded}>{children}</TapGuardContext>;
}

export function useIsTapGuarded(): boolean {
  return useContext(TapGuardContext);
}
