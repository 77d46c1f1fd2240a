import type { PhotoPicker, PhotoPickResult } from '../../src/services/photoPicker';
import type { SharePayload, Sharer } from '../../src/services/sharer';
import type { Device } from '../../src/services/system';

/** A 1 × 1 PNG. */
export const TEST_IMAGE_DATA_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function createFakeSharer(): Sharer & { payloads: SharePayload[] } {
  const payloads: SharePayload[] = [];
  return {
    payloads,
    async openShareSheet(payload) {
      payloads.push(payload);
    },
  };
}

interface FakePhotoPicker extends PhotoPicker {
  /** What `pickPhoto` returns. */
  result: PhotoPickResult;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    result: { status: 'picked', dataUrl: TEST_IMAGE_DATA_URL },
    pickPhoto: async () => picker.result,
  };
  return picker;
}

interface FakeDevice extends Device {
  isSplashVisible: boolean;
  isKeptAwake: boolean;
  systemSettingsOpenCount: number;
}

export function createFakeDevice(): FakeDevice {
  const device: FakeDevice = {
    isSplashVisible: true,
    isKeptAwake: false,
    systemSettingsOpenCount: 0,
    hideSplash() {
      device.isSplashVisible = false;
    },
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
    openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
  };
  return device;
}
