import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {CONTENT_COLUMN} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import type {ToastOptions} from './showToast';

const TONE_ICONS = {
  success: {name: 'success', color: 'success'},
  error: {name: 'warning', color: 'error'},
  info: {name: 'info', color: 'accent'},
} as const;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_CLEARANCE = 96;

function ToastCard({message, tone = 'success', action}: ToastOptions): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={CONTENT_COLUMN}>
      <View
        role="status"
        className="min-h-14 flex-row items-center gap-3 rounded-3xl border border-divider bg-surface py-1 pl-4 pr-2"
        style={{boxShadow: `0 8px 24px ${colors.floatingShadow}`}}>
        <Icon {...TONE_ICONS[tone]} size={22} isFilled />
        <AppText weight="medium" className="flex-1 py-2">
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            isCompact
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted off screen, where screen readers would still find it.
  themed: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
  // The library renders its default type until the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // The library avoids the keyboard on iOS only, and an edge-to-edge Android window never resizes.
    <KeyboardStickyView
      offset={{opened: insets.bottom}}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}
