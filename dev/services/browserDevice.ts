import type { Device } from '../../src/services/system';

export function createBrowserDevice(): Device {
  let wakeLock: Promise<WakeLockSentinel | null> = Promise.resolve(null);
  return {
    setKeepAwake(isEnabled) {
      wakeLock.then(sentinel => sentinel?.release());
      if (isEnabled) {
        // A browser may refuse the lock, for example on low battery; the slideshow still plays.
        wakeLock = navigator.wakeLock.request('screen').catch(() => null);
      }
    },
    // A page has no splash screen, and its file picker needs no permission.
    hideSplash() {},
    openSystemSettings() {},
  };
}
