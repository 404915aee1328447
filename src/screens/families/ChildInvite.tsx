import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useCreateChildInvite} from '../../hooks/families/useGuardianActions';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {ManagedChild} from '../../models/families';
import {InviteCodeCard} from '../connections/InviteCodeCard';

/** Makes an invite code on the child's behalf. */
export function ChildInvite({child, label}: {child: ManagedChild; label: string}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {data: invite, mutate, isPending} = useCreateChildInvite(child.athleteId);
  const buttonProps = {isLoading: isPending, isDisabled: !isOnline, onPress: () => mutate()};
  return invite ? (
    <InviteCodeCard invite={invite} athleteName={child.displayName}>
      <Button variant="secondary" label={t('families.account.anotherCode')} {...buttonProps} />
    </InviteCodeCard>
  ) : (
    <Button variant="secondary" icon="userAdd" label={label} {...buttonProps} />
  );
}
