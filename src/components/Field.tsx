import {type ReactElement, type ReactNode, useEffect} from 'react';
import {AccessibilityInfo, Platform, View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {LiveRegion} from './LiveRegion';

export interface FieldProps {
  label: string;
  /** Leaves `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  className?: string;
}

export function getFieldBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-error';
  }
  return isFocused ? 'border-accent' : 'border-control';
}

/** Puts a label above a control and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  useEffect(() => {
    // On Android, the live region announces the error.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, {queue: true});
    }
  }, [error]);

  return (
    <View className={className}>
      {!isLabelHidden && (
        <AppText weight="medium" className="mb-1.5">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <LiveRegion role="alert" accessible className="mt-1.5 flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon name="warning" size={16} color="error" isFilled />
          </View>
          <AppText tone="error" className="flex-1">
            {error}
          </AppText>
        </LiveRegion>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary" className="mt-1.5">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
