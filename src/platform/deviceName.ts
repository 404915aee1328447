import {Platform} from 'react-native';

/** Returns the phone's model. iOS gives apps no more specific name without an entitlement. */
export function getDeviceName(): string {
  return Platform.OS === 'android' ? Platform.constants.Model : 'iPhone';
}
