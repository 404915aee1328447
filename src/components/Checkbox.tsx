import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {Pressable} from 'react-native';
import {CheckMark} from './CheckMark';
import {RowText} from './RowText';

export interface ToggleRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  isDisabled = false,
  trailing,
}: ToggleRowProps & {trailing?: ReactNode}): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      <CheckMark isChecked={isChecked} />
      <RowText title={label} subtitle={description} />
      {trailing}
    </Pressable>
  );
}
