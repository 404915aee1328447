import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useAccount} from '../../hooks/account/useAccount';
import {useCancelInvite, useCreateInvite, useOpenInvites} from '../../hooks/links/useInvites';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {InviteCodeCard} from './InviteCodeCard';

export function InviteSection({hasLinks}: {hasLinks: boolean}): ReactElement {
  const {t} = useTranslation();
  const {displayName} = useAccount();
  const isOnline = useIsOnline();
  const invites = useOpenInvites();
  const creation = useCreateInvite();
  const cancellation = useCancelInvite();
  const creationProps = {
    isLoading: creation.isPending,
    isDisabled: !isOnline,
    onPress: () => creation.mutate(),
  };

  if (invites.length === 0) {
    return (
      <Card isHighlighted>
        <EmptyState
          isCompact
          illustration="people"
          title={t(hasLinks ? 'connections.invite.anotherTitle' : 'connections.invite.title')}
          message={t('connections.invite.message')}
        />
        <Button icon="userAdd" label={t('connections.invite.create')} {...creationProps} />
      </Card>
    );
  }
  return (
    <>
      {invites.map(invite => (
        <InviteCodeCard key={invite.id} invite={invite} athleteName={displayName}>
          <Button
            variant="secondary"
            label={t('connections.invite.cancel')}
            isLoading={cancellation.isPending && cancellation.variables === invite.id}
            isDisabled={!isOnline}
            onPress={() => cancellation.mutate(invite.id)}
          />
        </InviteCodeCard>
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('connections.invite.createAnother')}
        {...creationProps}
      />
    </>
  );
}
