import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes the screen reader say `text` each time it changes after the first render. `aria-live`
 * cannot do this job, because iOS ignores it.
 */
export function useAnnouncement(text: string | null): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
