import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/useConfirm';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {SignedInPhone} from '../../models/families';

interface PhoneRowsProps {
  phones: SignedInPhone[];
  signOut: {mutate(sessionId: string): void; isPending: boolean};
}

export function PhoneRows({phones, signOut}: PhoneRowsProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  async function confirmSignOut(sessionId: string, phoneName: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('families.phones.confirmTitle', {phone: phoneName}),
      message: t('families.phones.confirmMessage'),
      confirmLabel: t('families.phones.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate(sessionId);
    }
  }

  return (
    <>
      {phones.map(({id, deviceName, signedInAt, isCurrent}) => {
        const phoneName = deviceName ?? t('families.phones.unnamed');
        const time = format(signedInAt, 'PP, p');
        return (
          <ListRow
            key={id}
            icon="phone"
            iconColor={isCurrent ? 'lime' : 'mental'}
            title={phoneName}
            subtitle={isCurrent ? t('families.phones.current') : t('families.phones.since', {time})}
            trailing={
              !isCurrent && (
                <IconButton
                  icon="signOut"
                  color="secondary"
                  label={t('families.phones.signOut', {phone: phoneName})}
                  isDisabled={!isOnline || signOut.isPending}
                  onPress={() => void confirmSignOut(id, phoneName)}
                />
              )
            }
          />
        );
      })}
    </>
  );
}
