import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {type Control, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useConfirm} from '../../components/useConfirm';
import {isAgeUnder13} from '../../domain/profile';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useToday} from '../../hooks/clock/useClock';
import type {AccountUpdate} from '../../services/api/account';
import {BirthdayField} from '../profile/BirthdayField';
import {BirthYearField} from '../profile/BirthYearField';
import {SportField} from '../profile/SportField';
import {
  createDefaultValues,
  createProfileSchema,
  needsBirthday,
  type ProfileFormValues,
} from './profileForm';
import {SaveFooter} from './SaveFooter';
import {useSaveSettings} from './useSaveSettings';

function AthleteFields({
  control,
}: {
  control: Control<ProfileFormValues, unknown, AccountUpdate>;
}): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const birthYear = useController({control, name: 'birthYear'});
  const birthday = useController({control, name: 'hasHadBirthday'});
  const sport = useController({control, name: 'sport'});
  return (
    <>
      <BirthYearField
        value={birthYear.field.value}
        error={birthYear.fieldState.error?.message}
        onChange={birthYear.field.onChange}
      />
      {needsBirthday(birthYear.field.value, profile, today) && (
        <BirthdayField
          value={birthday.field.value}
          error={birthday.fieldState.error?.message}
          onChange={birthday.field.onChange}
        />
      )}
      <SportField
        value={sport.field.value}
        error={sport.fieldState.error?.message}
        onChange={sport.field.onChange}
      />
    </>
  );
}

export function EditProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const today = useToday();
  const account = useAccount();
  const {email, profile} = account;
  const {control, formState, handleSubmit, watch} = useForm<
    ProfileFormValues,
    unknown,
    AccountUpdate
  >({
    defaultValues: createDefaultValues(account),
    resolver: (values, context, options) =>
      zodResolver(createProfileSchema(values, profile, today))(values, context, options),
  });
  const {save, ...saveState} = useSaveSettings(formState.isDirty);

  /** Becoming under 13 pauses uploads, and only a parent can undo it. */
  async function confirmAge({birthYear, hasHadBirthday}: AccountUpdate): Promise<boolean> {
    if (
      !birthYear ||
      profile?.isUnder13 ||
      !isAgeUnder13(birthYear, hasHadBirthday ?? null, today)
    ) {
      return true;
    }
    return confirm({
      title: t('settings.profile.under13Title', {birthYear}),
      message: t('settings.profile.under13Message'),
      confirmLabel: t('common.confirm'),
    });
  }

  const saveProfile = handleSubmit(async update => {
    if (await confirmAge(update)) {
      save(update);
    }
  });

  return (
    <Screen
      glow={profile ? 'violet' : 'blue'}
      header={<ScreenHeader title={t('settings.profile.title')} />}
      footer={<SaveFooter {...saveState} onSave={saveProfile} />}>
      <View className="items-center gap-2 pb-2">
        <Avatar name={watch('displayName').trim()} size={72} />
        <AppText tone="secondary" className="max-w-full text-center">
          {email ?? t('settings.profile.noEmail')}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {profile && <AthleteFields control={control} />}
    </Screen>
  );
}
