import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {Stepper} from '../../components/Stepper';
import {BREATHING_MINUTES_RANGE} from '../../domain/limits';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useWeekBreathingMinutes} from '../../hooks/mindset/useWeekBreathingMinutes';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {BreathingSquare} from './BreathingSquare';

const DEFAULT_MINUTES = 2;

export function BreathingHero(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('mindset');
  const [minutes = DEFAULT_MINUTES, setMinutes] = useStoredValue<number>('breathingMinutes');
  const weekMinutes = useWeekBreathingMinutes();
  return (
    <Card isHighlighted>
      <View className="flex-row items-center gap-4">
        <View aria-hidden>
          <BreathingSquare side={88} strokeWidth={5} />
          <View className="absolute inset-0 items-center justify-center">
            <Icon name="breathing" size={32} />
          </View>
        </View>
        <View className="flex-1 gap-1">
          <AppText variant="subtitle" isHeading>
            {t('mindset.breathing.title')}
          </AppText>
          <AppText tone="secondary">{t('mindset.breathing.summary')}</AppText>
          {weekMinutes > 0 && (
            <Pill tone="lime" label={t('mindset.breathing.thisWeek', {count: weekMinutes})} />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-3 pt-1">
        <Stepper
          label={t('mindset.breathing.length')}
          value={minutes}
          valueText={t('mindset.minutes', {count: minutes})}
          minimum={BREATHING_MINUTES_RANGE.min}
          maximum={BREATHING_MINUTES_RANGE.max}
          onChange={setMinutes}
        />
        <Button
          icon="play"
          label={t('mindset.breathing.startShort')}
          aria-label={t('mindset.breathing.start')}
          className="grow"
          onPress={() => runIfEntitled(() => navigation.navigate('Breathing', {minutes}))}
        />
      </View>
    </Card>
  );
}
