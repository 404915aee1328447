import {useEffect, useId} from 'react';
import {Platform, type ViewProps} from 'react-native';
import {create} from 'zustand';

/** The ids of the open sheets, the topmost last. */
const useSheetStack = create<{sheetIds: string[]}>(() => ({sheetIds: []}));

/** Keeps the calling sheet on the stack while it is mounted, and returns its id. */
export function useSheetId(): string {
  const sheetId = useId();
  useEffect(() => {
    useSheetStack.setState(({sheetIds}) => ({sheetIds: [...sheetIds, sheetId]}));
    return () =>
      useSheetStack.setState(({sheetIds}) => ({sheetIds: sheetIds.filter(id => id !== sheetId)}));
  }, [sheetId]);
  return sheetId;
}

/**
 * Returns the props that hide a View from TalkBack while a sheet other than `ownSheetId` is on top.
 * Android has no counterpart to iOS's `accessibilityViewIsModal`.
 */
export function useCoveredViewProps(ownSheetId?: string): ViewProps {
  const isCovered = useSheetStack(
    ({sheetIds}) => Platform.OS === 'android' && sheetIds.at(-1) !== ownSheetId,
  );
  return {
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
    // Keeps the native view in place, so that a change does not move its children.
    collapsable: false,
  };
}
