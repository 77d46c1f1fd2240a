import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

/** The platforms' double-tap timeout. */
export const TAP_GUARD_MS = 300;

const TapGuardContext = createContext(false);

interface TapGuardProps extends PropsWithChildren {
  /** True while another screen or a modal is in front of the controls. */
  isCovered?: boolean;
}

/**
 * Disables the controls inside it for `TAP_GUARD_MS` after they appear or are uncovered, so that
 * the second tap of a double tap cannot press a control that the first tap revealed.
 */
export function TapGuard({ isCovered = false, children }: TapGuardProps) {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    if (isCovered) {
      setIsGuarded(true);
      return;
    }
    const timeoutId = setTimeout(() => setIsGuarded(false), TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [isCovered]);
  return <TapGuardContext value={isGuarded}>{children}</TapGuardContext>;
}

export function useIsTapGuarded(): boolean {
  return useContext(TapGuardContext);
}
