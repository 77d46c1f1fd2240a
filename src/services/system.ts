import type { ZonedTime } from '../domain/calendar';

export interface Clock {
  getCurrentTime(): ZonedTime;
}

export interface RandomSource {
  createId(): string;
  /** Returns an integer from 0 to 2³¹ - 1. */
  createSeed(): number;
}

export interface Device {
  hideSplash(): void;
  setKeepAwake(isEnabled: boolean): void;
  openSystemSettings(): void;
}
