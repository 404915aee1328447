import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CodeInput} from '../../components/CodeInput';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useEnterInviteCode} from '../../hooks/links/useEnterInviteCode';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import type {InvitePreview} from '../../models/links';
import {OfflineBanner} from '../shared/OfflineBanner';

const CODE_LENGTH = 6;

interface InviteCodeFormProps {
  onAccepted: (preview: InvitePreview, code: string) => void;
}

function InviteCodeForm({onAccepted}: InviteCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const {mutate, reset, error, isPending} = useEnterInviteCode();
  const errorMessage =
    error &&
    getErrorMessage(error, {
      invite_unavailable: t('roster.code.unavailable'),
      already_linked: t('roster.code.alreadyLinked'),
      parent_required: t('roster.code.parentRequired'),
      limit_reached: t('roster.code.limitReached'),
    });

  function submitCode(completeCode: string): void {
    mutate(completeCode, {onSuccess: onAccepted});
  }

  return (
    <>
      <AppText tone="secondary">{t('roster.code.message')}</AppText>
      <OfflineBanner />
      <CodeInput
        label={t('roster.code.label')}
        isLabelHidden
        mode="alphanumeric"
        length={CODE_LENGTH}
        autoFocus
        value={code}
        error={errorMessage ?? undefined}
        isDisabled={isPending}
        onChange={newCode => {
          reset();
          setCode(newCode);
        }}
        onComplete={submitCode}
      />
      <Button
        label={t('roster.code.submit')}
        isLoading={isPending}
        isDisabled={!isOnline || code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
    </>
  );
}

interface InviteCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function InviteCodeSheet({isOpen, onClose}: InviteCodeSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function handleAccepted({athleteName, requiresConsent}: InvitePreview, code: string): void {
    onClose();
    if (requiresConsent) {
      navigation.navigate('Consent', {code, athleteName});
    } else {
      showToast({message: t('roster.code.linked', {name: athleteName}), tone: 'success'});
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('roster.code.title')}>
      <InviteCodeForm onAccepted={handleAccepted} />
    </Sheet>
  );
}
