import { createSelector } from '@reduxjs/toolkit';
import { buildProgressReport } from '../domain/progress/report';
import type { RootState } from './createAppStore';

export const selectCatalog = (state: RootState) => state.library.catalog;
export const selectSettings = (state: RootState) => state.settings;
export const selectToday = (state: RootState) => state.progress.today;

export const selectProgressReport = createSelector(
  [selectCatalog, (state: RootState) => state.progress.snapshot, selectToday],
  (catalog, snapshot, today) =>
    snapshot ? buildProgressReport(catalog, snapshot, today) : undefined,
);

/** Returns `[chapterId]`, or every chapter's id if `chapterId` is null. */
export function selectChapterIds(state: RootState, chapterId: number | null): number[] {
  return chapterId === null ? selectCatalog(state).chapters.map(({ id }) => id) : [chapterId];
}
