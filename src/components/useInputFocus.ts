import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import type {BlurEvent, FocusEvent} from 'react-native';

interface InputFocus {
  isFocused: boolean;
  handleFocus: (event: FocusEvent) => void;
  handleBlur: (event: BlurEvent) => void;
}

/**
 * Tracks an input's focus. Inside a Sheet it also reports the focused input, as bottom-sheet's
 * keyboard guide asks of custom inputs, so that the sheet rises with the keyboard.
 */
export function useInputFocus(): InputFocus {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const [isFocused, setIsFocused] = useState(false);

  return {
    isFocused,
    handleFocus: event => {
      setIsFocused(true);
      keyboardState?.set({...keyboardState.get(), target: event.nativeEvent.target});
    },
    handleBlur: event => {
      setIsFocused(false);
      if (keyboardState && keyboardState.get().target === event.nativeEvent.target) {
        keyboardState.set({...keyboardState.get(), target: undefined});
      }
    },
  };
}
