import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {ScoreRing} from '../../components/ScoreRing';
import {DAYS_PER_WEEK} from '../../domain/calendar';
import {formatDate} from '../../domain/dateFormats';
import {getScoresByDate} from '../../domain/roster';
import {formatScore} from '../../domain/score';
import {useToday} from '../../hooks/clock/useClock';
import type {RosterAthlete} from '../../models/reports';
import {
  describeAlert,
  describeAthlete,
  describeProfile,
  describeStreak,
  roundScore,
} from './athleteText';
import {StatusLine} from './StatusLine';
import {TodayPills} from './TodayPills';

function RecentDays({athlete}: {athlete: RosterAthlete}): ReactElement {
  const days = [...getScoresByDate(athlete)].slice(-DAYS_PER_WEEK);
  return (
    <View aria-hidden className="flex-row justify-between">
      {days.map(([date, score]) => {
        const isToday = date === athlete.summary.today;
        return (
          <View key={date} className="items-center gap-0.5">
            <AppText
              variant="caption"
              tone={isToday ? 'text' : 'secondary'}
              weight={isToday ? 'semibold' : 'regular'}
              allowFontScaling={false}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
            <ScoreRing score={score} size={32}>
              <AppText variant="caption" weight="semibold" allowFontScaling={false}>
                {roundScore(score)}
              </AppText>
            </ScoreRing>
          </View>
        );
      })}
    </View>
  );
}

/** One athlete on a parent's home: the week's score, today, and the last seven days. */
export function AthleteCard({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {athleteId, displayName, alert, summary} = athlete;
  return (
    <Card
      isHighlighted
      aria-label={describeAthlete(athlete, today)}
      onPress={() => navigation.navigate('AthleteDetail', {athleteId})}>
      <View className="flex-row items-center gap-4">
        <ScoreRing score={summary.weeklyScore} size={96}>
          <AppText variant="title">{formatScore(roundScore(summary.weeklyScore))}</AppText>
          <AppText variant="caption" tone="secondary" className="-mt-1">
            {t('roster.thisWeek')}
          </AppText>
        </ScoreRing>
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" numberOfLines={3}>
            {displayName}
          </AppText>
          <AppText tone="secondary">{describeProfile(athlete)}</AppText>
          <StatusLine
            icon="streak"
            iconColor={summary.currentStreak > 0 ? 'physical' : 'control'}
            text={describeStreak(athlete)}
          />
        </View>
        <View className="-ml-3">
          <Icon name="chevronRight" size={16} color="secondary" />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {alert && (
          <Pill
            label={describeAlert(alert, today)}
            icon="warning"
            tone="error"
            className="max-w-full"
          />
        )}
        {/* An open alert already says that there is no check-in. */}
        {(!alert || summary.checkedInToday) && <TodayPills athlete={athlete} />}
      </View>
      <RecentDays athlete={athlete} />
    </Card>
  );
}
