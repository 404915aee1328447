import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CodeInput} from '../../components/CodeInput';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {StepHeading} from '../../components/StepHeading';
import {useSignIn} from '../../hooks/auth/useSignIn';
import {getSignInErrorMessage} from './getSignInErrorMessage';

const CODE_LENGTH = 6;

export function SignInCodeScreen({route}: StaticScreenProps<{email: string}>): ReactElement {
  const {t} = useTranslation();
  const {email} = route.params;
  const {requestCode, verifyCode} = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingRequest, setPendingRequest] = useState<'verify' | 'resend' | null>(null);

  async function sendRequest(name: 'verify' | 'resend', send: () => Promise<void>): Promise<void> {
    setPendingRequest(name);
    setErrorMessage(undefined);
    try {
      await send();
    } catch (error) {
      setErrorMessage(getSignInErrorMessage(error));
    }
    setPendingRequest(null);
  }

  function submitCode(completeCode: string): void {
    void sendRequest('verify', () => verifyCode(email, completeCode));
  }

  function resendCode(): void {
    void sendRequest('resend', async () => {
      await requestCode(email);
      setCode('');
      showToast({message: t('auth.code.resent'), tone: 'success'});
    });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={pendingRequest === 'verify'}
          onPress={() => submitCode(code)}
        />
      }>
      <StepHeading title={t('auth.code.title')} message={t('auth.code.message', {email})} />
      <CodeInput
        label={t('auth.code.label')}
        isLabelHidden
        hint={t('auth.code.hint')}
        error={errorMessage}
        length={CODE_LENGTH}
        value={code}
        autoFocus
        onChange={newCode => {
          setCode(newCode);
          setErrorMessage(undefined);
        }}
        onComplete={submitCode}
      />
      <Button
        variant="text"
        icon="refresh"
        label={t('auth.code.resend')}
        isLoading={pendingRequest === 'resend'}
        onPress={resendCode}
      />
    </Screen>
  );
}
