import type {ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to a string field of a form. It shows the field's error message as it is. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldState.error?.message}
    />
  );
}
