import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { EpochDay } from '../../domain/calendar';
import type { ProgressSnapshot } from '../../domain/progress/snapshot';

interface ProgressState {
  today: EpochDay;
  snapshot: ProgressSnapshot;
  /** The write revision at which `snapshot` was read, or null before the first read. */
  revision: number | null;
}

const initialState: ProgressState = {
  today: 0,
  snapshot: { buckets: [], testResults: [], openTests: [], dayTotals: [], excludedChapterIds: [] },
  revision: null,
};

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    setToday(state, { payload: today }: PayloadAction<EpochDay>) {
      state.today = today;
    },
    setSnapshot(
      state,
      { payload }: PayloadAction<{ snapshot: ProgressSnapshot; revision: number }>,
    ) {
      // A shallow freeze stops Immer from traversing every test result and day total.
      state.snapshot = freeze(payload.snapshot);
      state.revision = payload.revision;
    },
  },
});

export const { setToday, setSnapshot } = progressSlice.actions;
