import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({title, trailing}: SectionHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-2">
      <AppText variant="heading" isHeading className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
