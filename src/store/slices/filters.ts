import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TimeRange } from '../../domain/progress/timeRange';
import type { SearchSort } from '../../domain/search/query';

/** View choices that last until the app closes. */
interface FiltersState {
  searchSort: SearchSort;
  scoreRange: TimeRange;
  trendRange: TimeRange;
  isLowestMasteryFirst: boolean;
}

const initialState: FiltersState = {
  searchSort: 'topic',
  scoreRange: 'fourWeeks',
  trendRange: 'fourWeeks',
  isLowestMasteryFirst: false,
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    setFilters: (state, { payload }: PayloadAction<Partial<FiltersState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { setFilters } = filtersSlice.actions;
