/** One control that writes to the database. */
export interface WriteCase {
  name: string;
  /** Goes from Home to the screen that must stay as it is if the write fails. */
  prepareScreen: (app) => Promise<unknown>;
  /** Returns the control that writes, first opening its dialog if that closes on every tap. */
  findControl: () => unknown;
  /** A text or label that is displayed only once the write has succeeded. */
  expectedText: string;
}
