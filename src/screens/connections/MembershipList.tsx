import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {useConfirm} from '../../components/useConfirm';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useLeaveTeam, useMemberships} from '../../hooks/teams/useMemberships';
import type {Membership} from '../../models/teams';

function MembershipRow({membership}: {membership: Membership}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const leaving = useLeaveTeam();
  const names = {team: membership.teamName, coach: membership.coachName};
  const status = membership.requestId ? 'pending' : 'approved';

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`connections.teams.${status}.leaveTitle`, names),
      message: t(`connections.teams.${status}.leaveMessage`, names),
      confirmLabel: t(`connections.teams.${status}.leaveConfirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      leaving.mutate(membership);
    }
  }

  return (
    <ListRow
      icon={status === 'pending' ? 'clock' : 'team'}
      iconColor={status === 'pending' ? 'yellow' : 'lime'}
      title={membership.teamName}
      subtitle={t(`connections.teams.${status}.detail`, names)}
      trailing={
        <IconButton
          icon="close"
          color="secondary"
          label={t(`connections.teams.${status}.leave`, names)}
          isDisabled={!isOnline || leaving.isPending}
          onPress={() => void confirmLeaving()}
        />
      }
    />
  );
}

export function MembershipList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: memberships = []} = useMemberships();
  return (
    <>
      <SectionHeading title={t('connections.teams.heading')} />
      <Card spacing="rows">
        {memberships.map(membership => (
          <MembershipRow key={membership.teamId} membership={membership} />
        ))}
        <ListRow
          icon="ticket"
          iconColor="mental"
          title={t('connections.join.title')}
          subtitle={t('connections.join.detail')}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </Card>
    </>
  );
}
