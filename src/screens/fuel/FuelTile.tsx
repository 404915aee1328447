import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {SegmentedRing} from '../../components/SegmentedRing';
import type {FuelField} from '../../domain/fuel';
import {FUEL_TARGETS} from '../../domain/score';
import {FUEL_STYLES} from './fuelStyles';

interface FuelTileProps {
  field: FuelField;
  amount: number;
  onPress: () => void;
}

export function FuelTile({field, amount, onPress}: FuelTileProps): ReactElement {
  const {t} = useTranslation();
  const {icon, color} = FUEL_STYLES[field];
  const target = FUEL_TARGETS[field];
  const progressText = t('fuel.progress', {
    amount,
    target: t(`fuel.amounts.${field}`, {count: target}),
  });

  return (
    <Pressable
      role="button"
      aria-label={`${t(`fuel.quickActions.${field}`)}, ${progressText}`}
      onPress={onPress}
      className="flex-1 items-center pt-1 active:opacity-60">
      <View className="mb-2">
        <SegmentedRing
          size={62}
          strokeWidth={7}
          segments={[{weight: 1, progress: amount / target, color}]}>
          <Icon name={icon} size={24} color={color} isFilled />
        </SegmentedRing>
        <View className="absolute -bottom-0.5 -right-1.5 h-6 w-6 items-center justify-center rounded-full bg-primary">
          <Icon
            name={field === 'sleepHours' ? 'edit' : 'plus'}
            size={14}
            color="onPrimary"
            isFilled
          />
        </View>
      </View>
      <AppText variant="label" className="text-center">
        {t(`fuel.names.${field}`)}
      </AppText>
      <AppText
        variant="caption"
        tone={amount >= target ? 'success' : 'secondary'}
        className="text-center">
        {progressText}
      </AppText>
    </Pressable>
  );
}
