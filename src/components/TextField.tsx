import {clsx} from 'clsx';
import type {ReactElement, Ref} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';
import {countCodePoints} from '../domain/input';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Field, type FieldProps, getFieldBorderClass} from './Field';
import {Icon, type IconName} from './Icon';
import {useInputFocus} from './useInputFocus';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a count of code points against this limit. It never cuts the text off. */
  characterLimit?: number;
  /** The height of an empty multiline field, in lines. */
  minLineCount?: number;
  /** For single-line fields. */
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** A unit after the value, such as "min". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 12;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  characterLimit,
  minLineCount = 3,
  leadingIcon,
  trailingIcon,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const {isFocused, handleFocus, handleBlur} = useInputFocus();
  const {multiline, value, editable} = inputProps;
  const characterCount = countCodePoints(value);

  return (
    <Field {...{label, isLabelHidden, hint, error, className}}>
      <View
        className={clsx(
          'rounded-2xl border px-4',
          multiline ? 'items-end' : 'flex-row items-center gap-2',
          getFieldBorderClass(Boolean(error), isFocused),
          editable === false && 'opacity-60',
        )}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.violet}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={clsx(
            'px-0 font-regular text-[15px] text-text',
            multiline ? 'w-full' : 'min-w-0 flex-1',
          )}
          style={{
            minHeight: (multiline ? minLineCount : 1) * LINE_HEIGHT + 2 * VERTICAL_PADDING,
            paddingVertical: multiline ? VERTICAL_PADDING : 0,
            // The border shows focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          onFocus={event => {
            handleFocus(event);
            onFocus?.(event);
          }}
          onBlur={event => {
            handleBlur(event);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {(suffix || trailingIcon || characterLimit !== undefined) && (
          <View className={clsx('flex-row items-center gap-2', multiline && '-mt-1 pb-2.5')}>
            {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
            {characterLimit !== undefined && (
              <AppText
                variant="caption"
                tone={
                  characterCount > characterLimit ? 'error' : 'secondary'
                }>{`${characterCount}/${characterLimit}`}</AppText>
            )}
            {trailingIcon && <Icon name={trailingIcon} size={18} color="secondary" isFilled />}
          </View>
        )}
      </View>
    </Field>
  );
}
