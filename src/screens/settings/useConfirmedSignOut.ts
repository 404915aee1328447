import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/useConfirm';
import {useAccount} from '../../hooks/account/useAccount';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {useSignOut} from '../../hooks/session/useSignOut';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';

/** Returns a function that signs out after a confirmation, which names any unsynced writes. */
export function useConfirmedSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const {email} = useAccount();
  const {queuedCount} = useSyncStatus();

  return async () => {
    const wayBack = email
      ? t('settings.signOut.returnByEmail', {email})
      : t('settings.signOut.returnByParent');
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message:
        queuedCount > 0
          ? `${t('settings.signOut.unsynced', {count: queuedCount})} ${wayBack}`
          : wayBack,
      confirmLabel: t('settings.signOut.action'),
      isDestructive: queuedCount > 0,
    });
    if (isConfirmed) {
      await signOut().catch(showErrorToast);
    }
  };
}
