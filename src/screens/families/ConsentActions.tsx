import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';

interface ConsentActionsProps {
  label: string;
  isAccepted: boolean;
  submission: {isPending: boolean; error: Error | null};
  onSubmit: () => void;
}

/** The footer under a ConsentNotice. */
export function ConsentActions({
  label,
  isAccepted,
  submission,
  onSubmit,
}: ConsentActionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {submission.error && (
        <Banner
          tone="error"
          message={getErrorMessage(submission.error, {
            invite_unavailable: t('roster.code.unavailable'),
            already_linked: t('roster.code.alreadyLinked'),
            limit_reached: t('roster.code.limitReached'),
          })}
        />
      )}
      {!isAccepted && (
        <AppText variant="caption" tone="secondary" className="text-center">
          {t('families.consent.hint')}
        </AppText>
      )}
      <Button
        label={label}
        isDisabled={!isAccepted}
        isLoading={submission.isPending}
        onPress={onSubmit}
      />
    </>
  );
}
