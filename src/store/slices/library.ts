import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Catalog } from '../../domain/content';

interface LibraryState {
  isReady: boolean;
  errorMessage: string | null;
  catalog: Catalog;
}

const initialState: LibraryState = {
  isReady: false,
  errorMessage: null,
  catalog: { chapters: [], topics: [], quizSets: [] },
};

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    setCatalog(state, { payload: catalog }: PayloadAction<Catalog>) {
      state.catalog = catalog;
      state.isReady = true;
    },
    setStartupError(state, { payload: errorMessage }: PayloadAction<string | null>) {
      state.errorMessage = errorMessage;
    },
  },
});

export const { setCatalog, setStartupError } = librarySlice.actions;
