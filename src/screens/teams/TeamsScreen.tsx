import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {Pill} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useTeams} from '../../hooks/teams/useTeams';
import type {Team} from '../../models/teams';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {formatJoinCode} from './JoinCodeCard';
import {TeamNameSheet} from './TeamNameSheet';

function TeamCard({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestCount = team.requests.length;
  return (
    <Card onPress={() => navigation.navigate('Team', {teamId: team.id})}>
      <CardHeader
        icon="team"
        iconColor="mental"
        title={team.name}
        subtitle={t('teams.members.count', {count: team.memberCount})}
        trailing={<Icon name="chevronRight" size={16} color="secondary" />}
      />
      <View className="flex-row flex-wrap gap-2">
        <Pill icon="key" label={formatJoinCode(team.joinCode)} />
        {requestCount > 0 && (
          <Pill
            icon="userAdd"
            tone="accent"
            label={t('teams.requests.waiting', {count: requestCount})}
          />
        )}
      </View>
    </Card>
  );
}

export function TeamsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useTeams();
  const teams = query.data;
  const [isCreating, setIsCreating] = useState(false);

  function openNewTeam({id}: Team): void {
    setIsCreating(false);
    navigation.navigate('Team', {teamId: id});
  }

  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title={t('teams.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('teams.new')}
          isDisabled={!isOnline}
          onPress={() => setIsCreating(true)}
        />
      }
      {...usePullToRefresh()}>
      <OfflineBanner query={query} />
      {!teams && (
        <QueryPlaceholder query={query}>
          <Skeleton height={116} />
          <Skeleton height={116} />
        </QueryPlaceholder>
      )}
      {teams?.map(team => (
        <TeamCard key={team.id} team={team} />
      ))}
      {teams &&
        (teams.length === 0 ? (
          <EmptyState
            illustration="coach"
            title={t('teams.emptyTitle')}
            message={t('teams.explanation')}
          />
        ) : (
          <AppText tone="secondary" className="px-4 text-center">
            {t('teams.explanation')}
          </AppText>
        ))}
      {isCreating && <TeamNameSheet onSaved={openNewTeam} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
