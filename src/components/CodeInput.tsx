import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {normalizeCode} from '../domain/input';
import {AppText} from './AppText';
import {Field, type FieldProps, getFieldBorderClass} from './Field';
import {useInputFocus} from './useInputFocus';

const IGNORED_CHARACTERS = {numeric: /[^0-9]/g, alphanumeric: /[^0-9A-Z]/g};

interface CodeInputProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
  /** Called when an edit leaves a new code of the full `length`. */
  onComplete?: (code: string) => void;
  length?: number;
  mode?: keyof typeof IGNORED_CHARACTERS;
  autoFocus?: boolean;
  isDisabled?: boolean;
}

/** Boxes under one transparent input, so that paste and autofill work. Letters become capitals. */
export function CodeInput({
  value,
  onChange,
  onComplete,
  length = 6,
  mode = 'numeric',
  autoFocus,
  isDisabled = false,
  ...fieldProps
}: CodeInputProps): ReactElement {
  const {isFocused, handleFocus, handleBlur} = useInputFocus();
  const activeIndex = Math.min(value.length, length - 1);
  // Eight full-size boxes do not fit a 320-point screen.
  const isDense = length > 6;

  function changeCode(text: string): void {
    const characters = normalizeCode(text).replace(IGNORED_CHARACTERS[mode], '');
    // A whole code pasted after earlier input replaces that input.
    const isPastedAfterValue =
      characters.length === value.length + length && characters.startsWith(value);
    const code = isPastedAfterValue ? characters.slice(-length) : characters.slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field {...fieldProps}>
      <View className={clsx(isDisabled && 'opacity-60')}>
        <View aria-hidden className={clsx('flex-row', isDense ? 'gap-1' : 'gap-2')}>
          {Array.from({length}, (_item, index) => {
            const isActive = isFocused && index === activeIndex;
            return (
              <View
                key={index}
                className={clsx(
                  'min-h-14 flex-1 items-center justify-center bg-card',
                  isDense ? 'rounded-xl' : 'rounded-2xl',
                  isActive ? 'border-2' : 'border',
                  getFieldBorderClass(Boolean(fieldProps.error), isActive),
                )}>
                <AppText variant={isDense ? 'subtitle' : 'title'}>{value[index]}</AppText>
              </View>
            );
          })}
        </View>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={changeCode}
          onFocus={handleFocus}
          onBlur={handleBlur}
          autoFocus={autoFocus}
          editable={!isDisabled}
          inputMode={mode === 'numeric' ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          selectionColor="transparent"
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </Field>
  );
}
