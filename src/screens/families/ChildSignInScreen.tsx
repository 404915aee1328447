import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useSignIn} from '../../hooks/auth/useSignIn';
import {CodeEntryScreen} from '../shared/CodeEntryScreen';

const CODE_LENGTH = 8;

export function ChildSignInScreen(): ReactElement {
  const {t} = useTranslation();
  const {verifyChildCode} = useSignIn();
  return (
    <CodeEntryScreen
      title={t('families.signIn.title')}
      message={t('families.signIn.message')}
      label={t('families.signIn.label')}
      submitLabel={t('families.signIn.submit')}
      length={CODE_LENGTH}
      mode="alphanumeric"
      errorMessages={{invalid_code: t('families.signIn.invalidCode')}}
      onSubmit={verifyChildCode}>
      <Banner title={t('families.signIn.helpTitle')} message={t('families.signIn.helpMessage')} />
    </CodeEntryScreen>
  );
}
