import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {SectionHeading} from '../../components/SectionHeading';
import {SwitchRow} from '../../components/SwitchRow';
import {useAccount} from '../../hooks/account/useAccount';
import {useUpdateAccount} from '../../hooks/account/useUpdateAccount';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {NotificationsOffBanner} from '../reminders/NotificationsOffBanner';

export function AlertSettings(): ReactElement {
  const {t} = useTranslation();
  const account = useAccount();
  const update = useUpdateAccount();

  function saveAlertEmails(alertEmailsEnabled: boolean): void {
    update.mutate({alertEmailsEnabled}, {onError: error => showErrorToast(error)});
  }

  return (
    <>
      <SectionHeading title={t('settings.alerts.heading')} />
      <NotificationsOffBanner />
      <Card spacing="rows">
        <SwitchRow
          leading={<IconTile icon="mail" color="yellow" />}
          label={t('settings.alerts.emails')}
          description={t('settings.alerts.emailsDetail')}
          isChecked={Boolean((update.isPending ? update.variables : account).alertEmailsEnabled)}
          isDisabled={update.isPending}
          onChange={saveAlertEmails}
        />
      </Card>
    </>
  );
}
