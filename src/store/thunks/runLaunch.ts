import type { CardSelection } from '../../domain/card';
import type { AsyncAppThunk } from '../createAppStore';
import { runWrite, type WriteThunk } from './runWrite';

/** What to display after starting or resuming a session. */
export type LaunchOutcome =
  | { kind: 'active' }
  | { kind: 'finishedTest'; attemptId: string }
  | { kind: 'empty'; selection: CardSelection };

export type LaunchThunk = WriteThunk<LaunchOutcome>;

/** All launches share one key, so overlapping taps on different controls start one session. */
export function runLaunch(launch: AsyncAppThunk<LaunchOutcome>): LaunchThunk {
  return runWrite('launch', launch);
}
