import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {getGroupPosition, type GroupPosition} from '../../components/GroupedRow';
import {ListScreen} from '../../components/ListScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {
  ATTENTION_GROUPS,
  type AttentionGroup,
  filterRoster,
  getAttentionGroup,
  type RosterFilter,
} from '../../domain/roster';
import {useRosterExport} from '../../hooks/roster/useRosterExport';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useTeams} from '../../hooks/teams/useTeams';
import type {RosterAthlete} from '../../models/reports';
import {AddAthleteCard} from './AddAthleteCard';
import {AthleteRow} from './AthleteRow';
import {CheckInSummary} from './CheckInSummary';
import {RosterFilters} from './RosterFilters';
import {RosterHeader} from './RosterHeader';

type RosterItem =
  | {key: AttentionGroup; rowCount: number}
  | {key: string; athlete: RosterAthlete; position: GroupPosition};

function listRosterItems(athletes: RosterAthlete[]): RosterItem[] {
  return ATTENTION_GROUPS.flatMap<RosterItem>(group => {
    const members = athletes.filter(athlete => getAttentionGroup(athlete) === group);
    const rows = members.map((athlete, index) => ({
      key: athlete.athleteId,
      athlete,
      position: getGroupPosition(index, members.length),
    }));
    return rows.length > 0 ? [{key: group, rowCount: rows.length}, ...rows] : [];
  });
}

interface RosterListProps {
  athletes: RosterAthlete[];
  onEnterCode: () => void;
}

/** The home for many athletes: a summary, filters, and rows grouped by their need of attention. */
export function RosterList({athletes, onEnterCode}: RosterListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: teams = []} = useTeams();
  const exportScores = useRosterExport(athletes, teams);
  const [chosenFilter, setChosenFilter] = useState<RosterFilter>({teamId: null, searchText: ''});
  // The chosen team no longer exists once its season is closed.
  const teamId = teams.find(team => team.id === chosenFilter.teamId)?.id ?? null;
  const filter = {...chosenFilter, teamId};

  function renderItem({item}: {item: RosterItem}): ReactElement {
    return 'athlete' in item ? (
      <AthleteRow athlete={item.athlete} {...item.position} />
    ) : (
      <SectionHeading
        title={t(`roster.groups.${item.key}`)}
        trailing={<AppText tone="secondary">{item.rowCount}</AppText>}
      />
    );
  }

  const emptyState =
    teamId && !filter.searchText.trim() ? (
      <EmptyState
        illustration="people"
        message={t('teams.members.empty')}
        action={{
          label: t('teams.members.seeCode'),
          onPress: () => navigation.navigate('Team', {teamId}),
        }}
      />
    ) : (
      <EmptyState
        illustration="search"
        message={t('roster.search.empty')}
        action={{
          label: t('roster.search.clear'),
          onPress: () => setChosenFilter({teamId: null, searchText: ''}),
        }}
      />
    );

  return (
    <ListScreen
      glow="blue"
      gap={0}
      {...usePullToRefresh()}
      data={listRosterItems(filterRoster(athletes, filter))}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          <RosterHeader onEnterCode={onEnterCode} />
          <CheckInSummary athletes={filterRoster(athletes, {teamId})} />
          <RosterFilters
            teams={teams}
            filter={filter}
            onChange={setChosenFilter}
            onExport={() => exportScores(teamId)}
          />
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={<AddAthleteCard onEnterCode={onEnterCode} />}
    />
  );
}
