import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Divider} from '../../components/Divider';
import {LabeledBadge} from '../../components/LabeledBadge';
import {ProgressBar} from '../../components/ProgressBar';
import {BADGE_THRESHOLDS, type BadgeThreshold, CHECK_IN_SUBJECT} from '../../domain/badges';
import {useEarnedBadges, useNextBadge} from '../../hooks/progress/useBadges';

interface BadgeSetProps {
  label: string;
  variant: 'checkIn' | 'habit';
  earnedThresholds: BadgeThreshold[];
}

const BADGE_SIZES = {checkIn: 60, habit: 38};

function BadgeSet({label, variant, earnedThresholds}: BadgeSetProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row justify-around">
      {BADGE_THRESHOLDS.map(threshold => (
        <LabeledBadge
          key={threshold}
          threshold={threshold}
          variant={variant}
          isEarned={earnedThresholds.includes(threshold)}
          size={BADGE_SIZES[variant]}
        />
      ))}
    </View>
  );
}

function NextCheckInBadge(): ReactElement {
  const {t} = useTranslation();
  const nextBadge = useNextBadge(CHECK_IN_SUBJECT);
  if (!nextBadge) {
    return (
      <AppText tone="secondary" className="text-center">
        {t('progress.badges.allEarned')}
      </AppText>
    );
  }
  const {threshold, remainingDayCount} = nextBadge;
  const label = t('progress.badges.next', {count: threshold});
  return (
    <View className="gap-1.5">
      <ProgressBar label={label} progress={1 - remainingDayCount / threshold} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" weight="medium">
          {label}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {t('progress.badges.remaining', {count: remainingDayCount})}
        </AppText>
      </View>
    </View>
  );
}

export function BadgeShelf(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {checkInThresholds, habits} = useEarnedBadges();
  const earnedCount = checkInThresholds.length + habits.flatMap(habit => habit.thresholds).length;

  return (
    <Card>
      <CardHeader
        title={t('progress.badges.title')}
        detail={t('progress.badges.earnedCount', {count: earnedCount})}
      />
      <AppText weight="medium" tone="secondary">
        {t('progress.badges.checkIn')}
      </AppText>
      <BadgeSet
        label={t('progress.badges.checkIn')}
        variant="checkIn"
        earnedThresholds={checkInThresholds}
      />
      <NextCheckInBadge />
      <Divider />
      <AppText weight="medium" tone="secondary">
        {t('progress.badges.habits')}
      </AppText>
      {habits.map(({id, title, thresholds}) => (
        <View key={id} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText weight="medium" className="min-w-32 flex-1">
            {title}
          </AppText>
          <BadgeSet label={title} variant="habit" earnedThresholds={thresholds} />
        </View>
      ))}
      {habits.length === 0 && (
        <>
          <AppText>{t('progress.badges.noHabits')}</AppText>
          <Button
            variant="secondary"
            isCompact
            label={t('progress.badges.addHabit')}
            onPress={() => navigation.navigate('Routines')}
          />
        </>
      )}
    </Card>
  );
}
