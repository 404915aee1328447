import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {GatedFeature} from '../../domain/access';
import {useIsReadOnly} from './AccessProvider';

interface FeatureGate {
  isReadOnly: boolean;
  /** Runs `action` now, or opens the paywall and runs it if the user returns with an entitlement. */
  runIfEntitled(action: () => unknown): void;
}

/** Must be called under a screen, not in a Sheet: the action resumes when the screen regains focus. */
export function useFeatureGate(feature: GatedFeature): FeatureGate {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const pendingActionRef = useRef<(() => unknown) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (!isReadOnly) {
        action?.();
      }
    }, [isReadOnly]),
  );

  const runIfEntitled = useCallback(
    (action: () => unknown) => {
      if (isReadOnly) {
        pendingActionRef.current = action;
        navigation.navigate('Paywall', {feature});
      } else {
        action();
      }
    },
    [feature, isReadOnly, navigation],
  );
  return {isReadOnly, runIfEntitled};
}
