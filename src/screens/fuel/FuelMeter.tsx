import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {Stepper} from '../../components/Stepper';
import {FUEL_RANGES, type FuelField} from '../../domain/fuel';
import {FUEL_TARGETS} from '../../domain/score';
import {useIsNarrow} from '../../theme/useScaledWidth';
import {FUEL_STYLES} from './fuelStyles';

const ICONS_PER_ROW = 4;
const ICON_GAP = 4;

interface FuelMeterProps {
  field: FuelField;
  amount: number;
  onChangeBy: (delta: number) => void;
  children?: ReactNode;
}

/** One fuel field: a stepper, and one icon per unit of its target that fills as it is logged. */
export function FuelMeter({field, amount, onChangeBy, children}: FuelMeterProps): ReactElement {
  const {t} = useTranslation();
  const {icon, color} = FUEL_STYLES[field];
  const {max, step} = FUEL_RANGES[field];
  const target = FUEL_TARGETS[field];
  const iconSize = useIsNarrow() ? 18 : 25;
  const name = t(`fuel.names.${field}`);

  return (
    <Card aria-label={name}>
      <CardHeader
        title={name}
        icon={icon}
        iconColor={color}
        trailing={
          amount >= target ? (
            <Pill tone="success" icon="success" label={t('fuel.met')} />
          ) : (
            <Pill label={t('fuel.target', {target: t(`fuel.amounts.${field}`, {count: target})})} />
          )
        }
      />
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View
          className="flex-row flex-wrap gap-1"
          style={{width: (iconSize + ICON_GAP) * ICONS_PER_ROW}}>
          {Array.from({length: target}, (_, index) => {
            const isFilled = index + 1 <= amount;
            return (
              <Icon
                key={index}
                name={icon}
                size={iconSize}
                color={isFilled ? color : 'control'}
                isFilled={isFilled}
              />
            );
          })}
        </View>
        <Stepper
          label={name}
          value={amount}
          valueText={
            field === 'sleepHours' ? t('fuel.amounts.sleepHours', {count: amount}) : undefined
          }
          maximum={max}
          step={step}
          onChange={value => onChangeBy(value - amount)}
        />
      </View>
      <AppText variant="caption" tone="secondary">
        {t(`fuel.tips.${field}`)}
      </AppText>
      {children}
    </Card>
  );
}
