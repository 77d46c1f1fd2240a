import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface WritesState {
  pendingKeys: string[];
  /** Increases with every successful write. Anything read at an older revision may be stale. */
  revision: number;
}

const initialState: WritesState = { pendingKeys: [], revision: 0 };

export const writesSlice = createSlice({
  name: 'writes',
  initialState,
  reducers: {
    beginWrite(state, { payload: key }: PayloadAction<string>) {
      state.pendingKeys.push(key);
    },
    endWrite(state, { payload }: PayloadAction<{ key: string; isSaved: boolean }>) {
      state.pendingKeys = state.pendingKeys.filter(key => key !== payload.key);
      if (payload.isSaved) {
        state.revision += 1;
      }
    },
  },
});

export const { beginWrite, endWrite } = writesSlice.actions;
