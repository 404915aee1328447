import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../services/interfaces';

export const haptics: Haptics = {
  playTap: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
