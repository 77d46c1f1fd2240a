import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/thunks/startup';
import { createTestServices, type TestServices, type TestServicesOptions } from './testServices';

/** Returns the real store and its services, with no screen. `startApp` is not yet dispatched. */
export function createHeadlessApp(services: TestServices) {
  const { dispatch, getState } = createAppStore(services);
  return { ...services, dispatch, getState };
}

export async function launchApp(options?: TestServicesOptions) {
  const app = createHeadlessApp(await createTestServices(options));
  await app.dispatch(startApp());
  const { errorMessage } = app.getState().library;
  if (errorMessage !== null) {
    throw new Error(`startApp failed: ${errorMessage}`);
  }
  return app;
}

/** Launches a new app that shares only the database bytes and the clock of `app`. */
export function relaunchApp(app, options?: TestServicesOptions) {
  return launchApp({ databaseBytes: app.driver.exportDatabase(), clock: app.clock, ...options });
}

/** Dispatches a write thunk and returns its value. Throws where the store would show a toast. */
export async function dispatchWrite(app, thunk) {
  const result = await app.dispatch(thunk);
  if (!result.isSaved) {
    throw new Error('the write thunk returned isSaved false');
  }
  return result.value;
}
