import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../session/useServices';

/** Plays a haptic and announces `text` whenever it changes, for athletes who are not looking. */
export function useCue(text: string): void {
  const {haptics} = useServices();
  useEffect(() => {
    haptics.playTap();
    AccessibilityInfo.announceForAccessibility(text);
  }, [haptics, text]);
}
