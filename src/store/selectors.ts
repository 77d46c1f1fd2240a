import { createSelector } from '@reduxjs/toolkit';
import { buildProgressReport } from '../domain/progress/report';
import type { RootState } from './createAppStore';

export const selectCatalog = (state: RootState) => state.library.catalog;
export const selectSettings = (state: RootState) => state.settings;
export const selectToday = (state: RootState) => state.progress.today;

export function selectIsWritePending({ writes }: RootState, key: string): boolean {
  return writes.pendingKeys.includes(key);
}

export function selectIsSnapshotCurrent({ progress, writes }: RootState): boolean {
  return progress.revision === writes.revision;
}

/** Meaningful only once a snapshot has been loaded. */
export const selectProgressReport = createSelector(
  [selectCatalog, (state: RootState) => state.progress.snapshot, selectToday],
  buildProgressReport,
);

export const selectAllChapterIds = createSelector([selectCatalog], catalog =>
  catalog.chapters.map(chapter => chapter.id),
);

/** The chapters chosen in the dashboard's picker. */
export const selectDashboardChapterIds = createSelector(
  [selectAllChapterIds, (state: RootState) => state.settings.excludedChapterIds],
  (chapterIds, excludedIds) => chapterIds.filter(id => !excludedIds.includes(id)),
);
