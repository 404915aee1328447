import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {LiveRegion} from '../../components/LiveRegion';

interface PagerStep {
  label: string;
  isAvailable: boolean;
  onPress: () => void;
}

interface PeriodPagerProps {
  title: string;
  previous: PagerStep;
  next: PagerStep;
}

/** Names a day, week or month, and steps to the one before or after it. */
export function PeriodPager({title, previous, next}: PeriodPagerProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <LiveRegion className="flex-1">
        <AppText variant="heading" isHeading>
          {title}
        </AppText>
      </LiveRegion>
      <IconButton
        icon="chevronLeft"
        variant="tonal"
        label={previous.label}
        isDisabled={!previous.isAvailable}
        onPress={previous.onPress}
      />
      <IconButton
        icon="chevronRight"
        variant="tonal"
        label={next.label}
        isDisabled={!next.isAvailable}
        onPress={next.onPress}
      />
    </View>
  );
}
