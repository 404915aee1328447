import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {getGroupPosition, GroupedRow} from '../../components/GroupedRow';
import {ListScreen} from '../../components/ListScreen';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {Skeleton} from '../../components/Skeleton';
import {filterRoster, sortByName} from '../../domain/roster';
import {useRoster} from '../../hooks/roster/useRoster';
import {useRosterExport} from '../../hooks/roster/useRosterExport';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useApproveRequests} from '../../hooks/teams/useTeamActions';
import {useTeams} from '../../hooks/teams/useTeams';
import type {RosterAthlete} from '../../models/reports';
import type {JoinRequest, Team} from '../../models/teams';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {JoinCodeCard} from './JoinCodeCard';
import {JoinRequestRow} from './JoinRequestRow';
import {MemberRow} from './MemberRow';
import {TeamMenu} from './TeamMenu';
import {TeamNoteButton} from './TeamNoteButton';

function RequestsHeading({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const approval = useApproveRequests(team.id);
  return (
    <SectionHeading
      title={t('teams.requests.title')}
      trailing={
        team.requests.length > 1 && (
          <Button
            variant="text"
            isCompact
            label={t('teams.requests.approveAll')}
            isLoading={approval.isPending}
            isDisabled={!isOnline}
            onPress={() => approval.mutate(team.requests.map(request => request.requestId))}
            className="-my-2"
          />
        )
      }
    />
  );
}

function TeamDetail({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const teams = useTeams();
  const {data: athletes = []} = useRoster();
  const exportScores = useRosterExport(athletes, teams.data ?? []);
  const members = sortByName(filterRoster(athletes, {teamId: team.id}));
  const requestCount = team.requests.length;
  const exportTeam = members.length > 0 ? () => exportScores(team.id) : undefined;

  // The list holds the requests and then the members. The first row of each brings its heading.
  function renderItem(item: JoinRequest | RosterAthlete, index: number): ReactElement {
    if ('requestId' in item) {
      return (
        <>
          {index === 0 && <RequestsHeading team={team} />}
          <GroupedRow {...getGroupPosition(index, requestCount)}>
            <JoinRequestRow teamId={team.id} request={item} />
          </GroupedRow>
        </>
      );
    }
    return (
      <>
        {index === requestCount && (
          <SectionHeading
            title={t('teams.members.title')}
            trailing={<AppText tone="secondary">{members.length}</AppText>}
          />
        )}
        <GroupedRow {...getGroupPosition(index - requestCount, members.length)}>
          <MemberRow teamId={team.id} athlete={item} />
        </GroupedRow>
      </>
    );
  }

  return (
    <ListScreen
      glow="blue"
      gap={0}
      header={
        <ScreenHeader title={team.name} trailing={<TeamMenu team={team} onExport={exportTeam} />} />
      }
      {...usePullToRefresh()}
      data={[...team.requests, ...members]}
      keyExtractor={item => ('requestId' in item ? item.requestId : item.athleteId)}
      renderItem={({item, index}) => renderItem(item, index)}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <OfflineBanner query={teams} />
          <JoinCodeCard team={team} />
          {exportTeam && (
            <ButtonRow>
              <TeamNoteButton team={team} />
              <Button
                variant="secondary"
                icon="download"
                label={t('teams.export.action')}
                onPress={exportTeam}
              />
            </ButtonRow>
          )}
        </View>
      }
      ListEmptyComponent={<EmptyState illustration="people" message={t('teams.members.empty')} />}
    />
  );
}

export function TeamScreen({route}: StaticScreenProps<{teamId: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const teams = useTeams();
  const team = teams.data?.find(({id}) => id === route.params.teamId);
  if (team) {
    return <TeamDetail team={team} />;
  }
  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      {teams.isSuccess && !teams.isFetching ? (
        <EmptyState
          illustration="coach"
          message={t('teams.close.closed')}
          action={{label: t('common.done'), onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryPlaceholder query={teams}>
          <Skeleton height={180} />
          <Skeleton height={240} />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
