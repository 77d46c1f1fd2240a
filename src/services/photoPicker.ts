export type PhotoPickResult =
  /** `dataUrl` holds the downsized image itself, since the picker's file is in a purgeable cache. */
  | { status: 'picked'; dataUrl: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unreadable' };

export interface PhotoPicker {
  /** Never rejects: every failure is a status. */
  pickPhoto(): Promise<PhotoPickResult>;
}
