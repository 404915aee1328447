import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useAccount} from '../../hooks/account/useAccount';
import {useRoster} from '../../hooks/roster/useRoster';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {AddAthleteCard} from './AddAthleteCard';
import {AthleteCard} from './AthleteCard';
import {RosterHeader} from './RosterHeader';
import {SingleAthleteExtras} from './SingleAthleteExtras';

/** The home for a few athletes, with a card each. It also shows the loading and empty states. */
export function RosterCards({onEnterCode}: {onEnterCode: () => void}): ReactElement {
  const {t} = useTranslation();
  const role = useAccount().role === 'coach' ? 'coach' : 'parent';
  const roster = useRoster();
  const athletes = roster.data;
  const onlyAthlete = athletes?.length === 1 ? athletes[0] : undefined;
  return (
    <Screen glow="blue" {...usePullToRefresh()}>
      <RosterHeader onEnterCode={onEnterCode} />
      {!athletes && (
        <QueryPlaceholder query={roster}>
          <Skeleton height={122} />
          <Skeleton height={48} />
          <Skeleton height={260} />
        </QueryPlaceholder>
      )}
      {athletes?.length === 0 && (
        <EmptyState
          illustration={role}
          title={t(`roster.empty.${role}Title`)}
          message={t(`roster.empty.${role}Message`)}
        />
      )}
      {athletes?.map(athlete => (
        <AthleteCard key={athlete.athleteId} athlete={athlete} />
      ))}
      {onlyAthlete && (
        <SingleAthleteExtras key={onlyAthlete.athleteId} athleteId={onlyAthlete.athleteId} />
      )}
      {athletes && <AddAthleteCard onEnterCode={onEnterCode} />}
    </Screen>
  );
}
