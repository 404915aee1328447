import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {DAY_STATUS_ICONS} from '../../components/DayStatusPill';
import {GroupedRow, type GroupPosition} from '../../components/GroupedRow';
import {ListRow} from '../../components/ListRow';
import {ScoreRing} from '../../components/ScoreRing';
import {isAway} from '../../domain/roster';
import {useToday} from '../../hooks/clock/useClock';
import type {RosterAthlete} from '../../models/reports';
import {
  describeAlert,
  describeAthlete,
  describeCheckIn,
  describeStreak,
  roundScore,
} from './athleteText';
import {StatusLine} from './StatusLine';

function MainStatus({athlete}: {athlete: RosterAthlete}): ReactElement {
  const today = useToday();
  if (athlete.alert) {
    const text = describeAlert(athlete.alert, today);
    return <StatusLine icon="warning" iconColor="error" tone="error" text={text} />;
  }
  if (isAway(athlete) || athlete.uploadsPaused) {
    const icon = isAway(athlete) ? 'away' : 'shield';
    return <StatusLine icon={icon} iconColor="accent" text={describeCheckIn(athlete, today)} />;
  }
  const iconColor = athlete.summary.currentStreak > 0 ? 'physical' : 'control';
  return <StatusLine icon="streak" iconColor={iconColor} text={describeStreak(athlete)} />;
}

function AthleteRowContent({
  athlete,
  ...position
}: GroupPosition & {athlete: RosterAthlete}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {athleteId, displayName, alert, muted, summary} = athlete;
  return (
    <GroupedRow {...position}>
      <ListRow
        aria-label={describeAthlete(athlete, useToday())}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={
          <View className="flex-row flex-wrap gap-x-2.5">
            <MainStatus athlete={athlete} />
            {alert && summary.checkedInToday && (
              <StatusLine icon="success" iconColor="success" text={t('roster.checkIn.resumed')} />
            )}
            {summary.dayStatus && (
              <StatusLine
                icon={DAY_STATUS_ICONS[summary.dayStatus]}
                iconColor="accent"
                text={t(`seasons.statuses.${summary.dayStatus}`)}
              />
            )}
            {muted && <StatusLine icon="mute" iconColor="secondary" text={t('roster.muted')} />}
          </View>
        }
        trailing={<ScoreRing score={roundScore(summary.weeklyScore)} />}
        onPress={() => navigation.navigate('AthleteDetail', {athleteId})}
      />
    </GroupedRow>
  );
}

/** Memoized, so that a check-in or a keystroke re-renders only the rows that changed. */
export const AthleteRow = memo(AthleteRowContent);
