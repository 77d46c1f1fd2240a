import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import { filtersSlice } from './slices/filters';
import { librarySlice } from './slices/library';
import { progressSlice } from './slices/progress';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { toastSlice } from './slices/toast';
import { writesSlice } from './slices/writes';

const rootReducer = combineSlices(
  filtersSlice,
  librarySlice,
  progressSlice,
  sessionSlice,
  settingsSlice,
  toastSlice,
  writesSlice,
);

export function createAppStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would traverse the whole progress snapshot on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<typeof createAppStore>['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;
