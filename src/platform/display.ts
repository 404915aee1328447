import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import type {Display} from '../services/interfaces';

export const display: Display = {
  hideLaunchScreen() {
    void BootSplash.hide({fade: true});
  },

  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
