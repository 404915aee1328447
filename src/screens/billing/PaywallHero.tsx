import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Icon, type IconName} from '../../components/Icon';

interface PaywallHeroProps {
  icon: IconName;
  title: string;
  message: string;
  markSize?: number;
}

export function PaywallHero({
  icon,
  title,
  message,
  markSize = 140,
}: PaywallHeroProps): ReactElement {
  return (
    <View className="items-center gap-1 pb-2">
      <BrandMark size={markSize}>
        <Icon name={icon} size={markSize / 3} isFilled />
      </BrandMark>
      <AppText variant="title" isHeading className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
