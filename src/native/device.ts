import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Device } from '../services/system';

export const device: Device = {
  hideSplash() {
    BootSplash.hide({ fade: true }).catch(console.warn);
  },

  setKeepAwake(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },

  openSystemSettings() {
    Linking.openSettings().catch(console.warn);
  },
};
