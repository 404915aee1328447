import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        child => child && <View className="min-w-[48%] max-w-full grow">{child}</View>,
      )}
    </View>
  );
}
