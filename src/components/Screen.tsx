import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {type ScreenChromeProps, ScreenFrame} from './ScreenFrame';

interface ScreenProps extends ScreenChromeProps {
  children: ReactNode;
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling page whose children are 12 points apart. */
export function Screen({
  children,
  isCentered = false,
  scrollRef,
  ...chromeProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...chromeProps}
      renderScrollView={(scrollProps, keyboardOffset) => (
        <KeyboardAwareScrollView {...scrollProps} ref={scrollRef} bottomOffset={keyboardOffset}>
          <View className={isCentered ? 'grow justify-center gap-3' : 'grow gap-3'}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}
