import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useRoster} from '../../hooks/roster/useRoster';
import type {RosterAthlete} from '../../models/reports';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';

interface LinkedAthleteGuardProps {
  athleteId: string;
  renderScreen: (athlete: RosterAthlete) => ReactElement;
}

/** Renders a screen about an athlete only while that athlete is on the roster. */
export function LinkedAthleteGuard({
  athleteId,
  renderScreen,
}: LinkedAthleteGuardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const roster = useRoster();
  const athlete = roster.data?.find(candidate => candidate.athleteId === athleteId);
  if (athlete) {
    return renderScreen(athlete);
  }
  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      {roster.data && !roster.isFetching ? (
        <EmptyState
          illustration="people"
          title={t('roster.link.endedTitle')}
          message={t('roster.link.endedMessage')}
          action={{
            label: t('roster.link.backToRoster'),
            onPress: () => navigation.dispatch(StackActions.popTo('Roster')),
          }}
        />
      ) : (
        <QueryPlaceholder query={roster}>
          <Skeleton height={90} />
          <Skeleton height={230} />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
