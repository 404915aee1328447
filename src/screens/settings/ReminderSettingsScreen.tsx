import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useProfile} from '../../hooks/account/useAccount';
import {ReminderTimeFields} from '../profile/ReminderTimeFields';
import {NotificationsOffBanner} from '../reminders/NotificationsOffBanner';
import {SaveFooter} from './SaveFooter';
import {useSaveSettings} from './useSaveSettings';

export function ReminderSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {morningReminder, nightReminder} = useProfile();
  const [times, setTimes] = useState({morningReminder, nightReminder});
  const {save, ...saveState} = useSaveSettings(
    times.morningReminder !== morningReminder || times.nightReminder !== nightReminder,
  );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.reminders.title')} />}
      footer={<SaveFooter {...saveState} onSave={() => save(times)} />}>
      <AppText tone="secondary">{t('settings.reminders.message')}</AppText>
      <NotificationsOffBanner />
      <Card>
        <ReminderTimeFields value={times} onChange={setTimes} />
      </Card>
    </Screen>
  );
}
