import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/useConfirm';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useRemoveMember} from '../../hooks/teams/useTeamActions';
import type {RosterAthlete} from '../../models/reports';
import {describeProfile} from '../roster/athleteText';

interface MemberRowProps {
  teamId: string;
  athlete: RosterAthlete;
}

export function MemberRow({teamId, athlete}: MemberRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const {athleteId, displayName: name} = athlete;
  const removal = useRemoveMember(teamId, athleteId);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('teams.members.removeTitle', {name}),
      message: t('teams.members.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={describeProfile(athlete)}
          hasChevron={false}
          onPress={() => navigation.navigate('AthleteDetail', {athleteId})}
        />
      </View>
      <IconButton
        icon="userRemove"
        color="secondary"
        label={t('teams.members.remove', {name})}
        isDisabled={!isOnline || removal.isPending}
        onPress={confirmRemoval}
      />
    </View>
  );
}
