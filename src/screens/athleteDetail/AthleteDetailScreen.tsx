import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pill} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {StatTile} from '../../components/StatTile';
import {formatScore} from '../../domain/score';
import {useAccount} from '../../hooks/account/useAccount';
import {useAthleteDetail} from '../../hooks/roster/useAthleteDetail';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import type {RosterAthlete} from '../../models/reports';
import {FamilySection} from '../families/FamilySection';
import {describeProfile} from '../roster/athleteText';
import {TodayPills} from '../roster/TodayPills';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {AlertBanner} from './AlertBanner';
import {AthleteNoteCard} from './AthleteNoteCard';
import {BadgesCard} from './BadgesCard';
import {LinkedAthleteGuard} from './LinkedAthleteGuard';
import {LinkSettingsCard} from './LinkSettingsCard';
import {PromptCard} from './PromptCard';
import {RecentNotesCard} from './RecentNotesCard';
import {TrendCard} from './TrendCard';

/** The figures at the top come from the roster, so they show before the detail has loaded. */
function AthleteReport({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {t} = useTranslation();
  const isParent = useAccount().role === 'parent';
  const query = useAthleteDetail(athlete.athleteId);
  const detail = query.data;
  const {weeklyScore, currentStreak, bestStreak} = athlete.summary;
  const alerts = detail?.alerts ?? (athlete.alert ? [athlete.alert] : []);

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title={athlete.displayName} />}
      {...usePullToRefresh()}>
      <OfflineBanner query={query} />
      <View className="flex-row flex-wrap gap-2">
        <Pill label={describeProfile(athlete)} className="max-w-full" />
        <TodayPills athlete={athlete} />
      </View>
      {alerts.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
      <View className="flex-row gap-2">
        <StatTile label={t('roster.detail.week')} value={formatScore(weeklyScore)} />
        <StatTile label={t('roster.detail.streak')} value={currentStreak} />
        <StatTile label={t('roster.detail.bestStreak')} value={bestStreak} />
      </View>
      {detail ? (
        <>
          <TrendCard athlete={detail} />
          <PromptCard prompt={detail.prompt} />
          <AthleteNoteCard athlete={detail} />
          <RecentNotesCard athleteId={athlete.athleteId} />
          <BadgesCard badges={detail.badges} />
          {isParent && <FamilySection athlete={detail} />}
          <LinkSettingsCard athlete={athlete} />
        </>
      ) : (
        <QueryPlaceholder query={query}>
          <Skeleton height={230} />
          <Skeleton height={134} />
          <Skeleton height={140} />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}

export function AthleteDetailScreen({route}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return (
    <LinkedAthleteGuard
      athleteId={route.params.athleteId}
      renderScreen={athlete => <AthleteReport athlete={athlete} />}
    />
  );
}
