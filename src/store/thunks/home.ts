import type { ProgressReport } from '../../domain/progress/report';
import type { AsyncAppThunk } from '../createAppStore';
import { loadProgressReport } from './progress';
import { loadResumePoint, type ResumePoint } from './resume';

export interface HomeData {
  report: ProgressReport;
  resumePoint: ResumePoint | null;
}

export function loadHome(): AsyncAppThunk<HomeData> {
  return async dispatch => ({
    report: await dispatch(loadProgressReport()),
    resumePoint: await dispatch(loadResumePoint()),
  });
}
