import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {Confetti} from '../../components/Confetti';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {formatDate} from '../../domain/dateFormats';
import {useCheckInStreak} from '../../hooks/checkIn/useCheckInStreak';
import {useToday} from '../../hooks/clock/useClock';
import type {LocalDate} from '../../models/calendar';
import {NewBadges} from '../progress/NewBadges';

export function CheckInCompleteScreen({route}: StaticScreenProps<{date: LocalDate}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {date} = route.params;
  const isToday = useToday() === date;
  const streak = useCheckInStreak();

  return (
    <Screen
      isCentered
      glow="lime"
      overlay={<Confetti />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <View className="items-center gap-1 pb-2">
        <View role="img" accessible aria-label={t('common.streak', {count: streak})}>
          <BrandMark size={220}>
            <Icon name="streak" size={32} color="physical" isFilled />
            <AppText variant="hero">{streak}</AppText>
            <AppText tone="secondary" className="-mt-1">
              {t('checkIn.complete.streakUnit')}
            </AppText>
          </BrandMark>
        </View>
        <AppText variant="title" isHeading className="mt-4 text-center">
          {t('checkIn.complete.title')}
        </AppText>
        <AppText variant="reading" tone="secondary" className="text-center">
          {isToday
            ? t('checkIn.complete.message', {count: streak})
            : t('checkIn.complete.yesterdayMessage', {weekday: formatDate(date, 'weekday')})}
        </AppText>
      </View>
      <NewBadges />
    </Screen>
  );
}
