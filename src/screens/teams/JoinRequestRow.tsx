import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/useConfirm';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useApproveRequests, useDeclineRequest} from '../../hooks/teams/useTeamActions';
import type {JoinRequest} from '../../models/teams';
import {useScaledWidth} from '../../theme/useScaledWidth';
import {describeProfile} from '../roster/athleteText';

/** The scaled width below which the avatar gives its space to the name. */
const MIN_AVATAR_WIDTH = 360;

interface JoinRequestRowProps {
  teamId: string;
  request: JoinRequest;
}

export function JoinRequestRow({teamId, request}: JoinRequestRowProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {requestId, displayName: name} = request;
  const approval = useApproveRequests(teamId);
  const decline = useDeclineRequest(requestId);
  const isDisabled = !useIsOnline() || approval.isPending || decline.isPending;
  const hasAvatar = useScaledWidth() >= MIN_AVATAR_WIDTH;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('teams.requests.declineTitle', {name}),
      message: t('teams.requests.declineMessage'),
      confirmLabel: t('teams.requests.declineConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      decline.mutate();
    }
  }

  return (
    <ListRow
      leading={hasAvatar && <Avatar name={name} />}
      title={name}
      subtitle={describeProfile(request)}
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            icon="close"
            variant="tonal"
            label={t('teams.requests.decline', {name})}
            isDisabled={isDisabled}
            onPress={confirmDecline}
          />
          <IconButton
            icon="check"
            variant="primary"
            label={t('teams.requests.approve', {name})}
            isDisabled={isDisabled}
            onPress={() => approval.mutate([requestId])}
          />
        </View>
      }
    />
  );
}
