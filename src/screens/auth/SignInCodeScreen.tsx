import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {useSignIn} from '../../hooks/auth/useSignIn';
import {CodeEntryScreen} from '../shared/CodeEntryScreen';
import {getSignInErrorMessage} from './getSignInErrorMessage';

const CODE_LENGTH = 6;

export function SignInCodeScreen({route}: StaticScreenProps<{email: string}>): ReactElement {
  const {t} = useTranslation();
  const {email} = route.params;
  const {requestCode, verifyCode} = useSignIn();
  const [isResending, setIsResending] = useState(false);
  const [resendCount, setResendCount] = useState(0);

  async function resendCode(): Promise<void> {
    setIsResending(true);
    try {
      await requestCode(email);
      setResendCount(resendCount + 1);
      showToast({message: t('auth.code.resent'), tone: 'success'});
    } catch (error) {
      showToast({message: getSignInErrorMessage(error), tone: 'error'});
    }
    setIsResending(false);
  }

  return (
    <CodeEntryScreen
      // A new code clears what was typed.
      key={resendCount}
      title={t('auth.code.title')}
      message={t('auth.code.message', {email})}
      label={t('auth.code.label')}
      hint={t('auth.code.hint')}
      submitLabel={t('auth.code.submit')}
      length={CODE_LENGTH}
      mode="numeric"
      errorMessages={{invalid_code: t('auth.errors.invalidCode')}}
      onSubmit={code => verifyCode(email, code)}>
      <Button
        variant="text"
        icon="refresh"
        label={t('auth.code.resend')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </CodeEntryScreen>
  );
}
