import {zodResolver} from '@hookform/resolvers/zod';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {StepHeading} from '../../components/StepHeading';
import {emailSchema} from '../../domain/fields';
import {
  useConfirmChildEmail,
  useRequestChildEmailCode,
} from '../../hooks/families/useGuardianActions';
import {getSignInErrorMessage} from '../auth/getSignInErrorMessage';
import {CodeEntryScreen} from '../shared/CodeEntryScreen';
import {OfflineBanner} from '../shared/OfflineBanner';

const CODE_LENGTH = 6;
const formSchema = z.object({email: emailSchema});

type Props = StaticScreenProps<{athleteId: string; name: string}>;

export function ChildEmailScreen({route}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {athleteId, name} = route.params;
  const [recipient, setRecipient] = useState<string>();
  const codeRequest = useRequestChildEmailCode(athleteId);
  const confirmation = useConfirmChildEmail(athleteId, () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast({message: t('families.email.done', {name}), tone: 'success'});
  });
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: ''},
  });

  const submitEmail = handleSubmit(({email}) =>
    codeRequest.mutate(email, {
      onSuccess: () => setRecipient(email),
      onError: error => setError('email', {message: getSignInErrorMessage(error)}),
    }),
  );

  function changeEmail(): void {
    setRecipient(undefined);
  }

  if (recipient) {
    return (
      <CodeEntryScreen
        glow="blue"
        title={t('families.email.codeTitle')}
        message={t('families.email.codeMessage', {email: recipient})}
        label={t('families.email.codeLabel')}
        submitLabel={t('families.email.confirm')}
        length={CODE_LENGTH}
        mode="numeric"
        errorMessages={{
          invalid_email_code: t('auth.errors.invalidCode'),
          email_taken: t('families.email.taken'),
        }}
        onSubmit={code => confirmation.mutateAsync({email: recipient, code})}
        onBack={changeEmail}>
        <Button variant="text" label={t('families.email.change')} onPress={changeEmail} />
      </CodeEntryScreen>
    );
  }
  return (
    <Screen
      glow="blue"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('families.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }>
      <OfflineBanner />
      <StepHeading
        title={t('families.email.title')}
        message={t('families.email.message', {name})}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('families.email.label')}
        leadingIcon="mail"
        inputMode="email"
        autoFocus
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitEmail()}
      />
    </Screen>
  );
}
