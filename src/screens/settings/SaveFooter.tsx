import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {SaveState} from './useSaveSettings';

export function SaveFooter({
  hasChanges,
  isSaving,
  errorMessage,
  onSave,
}: SaveState & {onSave: () => void}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {errorMessage ? (
        <Banner tone="error" message={errorMessage} />
      ) : (
        !isOnline && <Banner tone="offline" message={t('settings.needsConnection')} />
      )}
      <Button
        label={t('common.save')}
        isDisabled={!hasChanges}
        isLoading={isSaving}
        onPress={onSave}
      />
    </>
  );
}
