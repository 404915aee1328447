import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';

/** The round indicator of a checked or selected row. It is not a control itself. */
export function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full',
        isChecked ? 'bg-green' : 'border-2 border-control',
      )}>
      {isChecked && <Icon name="check" size={16} color="white" isFilled />}
    </View>
  );
}
