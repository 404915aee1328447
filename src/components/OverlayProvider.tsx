import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import type {DateTimePickerProps} from '../models/picker';
import {type ConfirmOptions, ConfirmSheet} from './ConfirmSheet';
import {DateTimePickerContext} from './DateTimeField';
import {useCoveredViewProps} from './sheetStack';
import {ToastHost} from './ToastHost';
import {type Confirm, ConfirmContext} from './useConfirm';

interface OverlayProviderProps {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  children: ReactNode;
}

/** Hosts sheets, confirmations, toasts and the date picker. */
export function OverlayProvider({DateTimePicker, children}: OverlayProviderProps): ReactElement {
  const [confirmOptions, setConfirmOptions] = useState<ConfirmOptions | null>(null);
  const coveredViewProps = useCoveredViewProps();
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>(options => {
    // A new question cancels one that is still open.
    resolveRef.current?.(false);
    setConfirmOptions(options);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function resolveConfirmation(isConfirmed: boolean): void {
    resolveRef.current?.(isConfirmed);
    setConfirmOptions(null);
  }

  return (
    <DateTimePickerContext value={DateTimePicker}>
      <ConfirmContext value={confirm}>
        <BottomSheetModalProvider>
          <View {...coveredViewProps} className="flex-1">
            {children}
          </View>
          {confirmOptions && (
            <ConfirmSheet
              key={confirmOptions.title}
              {...confirmOptions}
              isOpen
              onConfirm={() => resolveConfirmation(true)}
              onClose={() => resolveConfirmation(false)}
            />
          )}
        </BottomSheetModalProvider>
        <ToastHost />
      </ConfirmContext>
    </DateTimePickerContext>
  );
}
