import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {createTextSchema} from '../../domain/fields';
import {useRedeemClubCode} from '../../hooks/billing/useRedeemClubCode';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';

const MAX_CODE_LENGTH = 64;
const clubCodeSchema = z.object({code: createTextSchema({maxLength: MAX_CODE_LENGTH})});

function ClubCodeForm({onRedeemed}: {onRedeemed: () => void}): ReactElement {
  const {t} = useTranslation();
  const redemption = useRedeemClubCode();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(clubCodeSchema),
    defaultValues: {code: ''},
  });

  const submitCode = handleSubmit(({code}) =>
    redemption.mutate(code, {
      onSuccess({source}) {
        // The server reports the grant that lasts longest, so the paywall may not change.
        if (source !== 'club') {
          showToast({message: t('billing.club.outlasted'), tone: 'success'});
        }
        onRedeemed();
      },
      onError: error =>
        setError('code', {
          message: getErrorMessage(error, {
            invalid_club_code: t('billing.club.invalid'),
            validation_failed: t('billing.club.invalid'),
            club_full: t('billing.club.full'),
          }),
        }),
    }),
  );

  return (
    <>
      <AppText tone="secondary">{t('billing.club.message')}</AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('billing.club.label')}
        leadingIcon="ticket"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('billing.club.submit')}
        isLoading={redemption.isPending}
        onPress={submitCode}
      />
    </>
  );
}

export function ClubCodeSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('billing.club.title')}>
      <ClubCodeForm onRedeemed={onClose} />
    </Sheet>
  );
}
