import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {type ScreenChromeProps, ScreenFrame} from './ScreenFrame';

interface ScreenProps extends ScreenChromeProps {
  children: ReactNode;
  /** Centres content that is shorter than the screen. */
  isCentered?: boolean;
}

/** A scrolling page whose children are 12 points apart. */
export function Screen({children, isCentered = false, ...chromeProps}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      {...chromeProps}
      renderScrollView={(scrollProps, keyboardOffset) => (
        <KeyboardAwareScrollView {...scrollProps} bottomOffset={keyboardOffset}>
          <View className={isCentered ? 'grow justify-center gap-3' : 'grow gap-3'}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}
