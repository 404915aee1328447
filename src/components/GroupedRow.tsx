import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  return {isFirst: index === 0, isLast: index === rowCount - 1};
}

/** One item of a ListScreen with `gap={0}`. Adjacent items look like a single Card of rows. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: GroupPosition & {children: ReactNode}): ReactElement {
  return (
    <View
      className={clsx(
        'border-x border-card-border bg-card px-4',
        isFirst && 'mt-3 rounded-t-3xl border-t pt-2',
        isLast && 'mb-3 rounded-b-3xl border-b pb-2',
      )}>
      {children}
    </View>
  );
}
