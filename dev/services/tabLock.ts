const LOCK_NAME = 'osteon-database';

/**
 * Resolves once this tab is the only one that uses the saved database, and keeps the lock until
 * the tab closes. Each tab has its own in-memory copy, so two would overwrite each other's writes.
 */
export async function acquireTabLock(onBlocked: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === LOCK_NAME)) {
    onBlocked();
  }
  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => {});
    });
  });
}
