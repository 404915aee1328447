import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Illustration} from '../../components/illustrations/Illustration';
import {ListRow} from '../../components/ListRow';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {usePushPermission} from '../../hooks/reminders/usePushPermission';

/** Shows what a notification will look like, before the system asks for permission. */
export function NotificationPreview({title, body}: {title: string; body: string}): ReactElement {
  return (
    <View className="grow justify-center gap-6">
      <View className="items-center">
        <Illustration name="notifications" size={160} />
      </View>
      <Card spacing="rows" isHighlighted>
        <ListRow icon="bell" iconColor="yellow" title={title} subtitle={body} />
      </Card>
    </View>
  );
}

interface PermissionActionsProps {
  /** The request that creates the account. */
  submission: {isPending: boolean; error: Error | null};
  onFinish: () => void;
}

/** The last step's buttons. Onboarding finishes whatever the user answers. */
export function PermissionActions({submission, onFinish}: PermissionActionsProps): ReactElement {
  const {t} = useTranslation();
  const {request} = usePushPermission();
  if (submission.error) {
    return (
      <>
        <Banner tone="error" message={getErrorMessage(submission.error)} />
        <Button label={t('common.retry')} onPress={onFinish} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('onboarding.permission.allow')}
        isLoading={submission.isPending}
        onPress={() => void request().finally(onFinish)}
      />
      <Button
        variant="text"
        label={t('common.notNow')}
        isDisabled={submission.isPending}
        onPress={onFinish}
      />
    </>
  );
}
