import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {emailSchema} from '../../domain/fields';
import {useSignIn} from '../../hooks/auth/useSignIn';
import {getSignInErrorMessage} from './getSignInErrorMessage';
import {WelcomeHero} from './WelcomeHero';

const formSchema = z.object({email: emailSchema});

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasSessionExpired, requestCode} = useSignIn();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: ''},
  });

  const submitEmail = handleSubmit(async ({email}) => {
    try {
      await requestCode(email);
      navigation.navigate('SignInCode', {email});
    } catch (error) {
      setError('email', {message: getSignInErrorMessage(error)});
    }
  });

  return (
    <Screen
      footer={
        <>
          <FormTextField
            control={control}
            name="email"
            label={t('auth.welcome.email')}
            placeholder={t('auth.welcome.emailPlaceholder')}
            hint={t('auth.welcome.emailHint')}
            leadingIcon="mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => void submitEmail()}
          />
          <Button
            label={t('auth.welcome.submit')}
            isLoading={formState.isSubmitting}
            onPress={submitEmail}
          />
          <Button
            variant="text"
            isCompact
            label={t('families.signIn.entry')}
            onPress={() => navigation.navigate('ChildSignIn')}
          />
        </>
      }>
      {hasSessionExpired && (
        <Banner icon="lock" title={t('auth.expired.title')} message={t('auth.expired.message')} />
      )}
      <WelcomeHero />
    </Screen>
  );
}
