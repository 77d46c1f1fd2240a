export interface SharePayload {
  text: string;
  imageDataUrl: string | null;
}

export interface Sharer {
  /** Resolves when the sheet closes, also if the user cancels. Rejects only on a real failure. */
  openShareSheet(payload: SharePayload): Promise<void>;
}
