import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {formatPickerValue} from '../../components/DateTimeField';
import {ListRow} from '../../components/ListRow';
import {SectionHeading} from '../../components/SectionHeading';
import {describeTimeZone} from '../../domain/timeZones';
import {useProfile} from '../../hooks/account/useAccount';

export function DaySettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {level, morningReminder, nightReminder, timezone} = useProfile();
  return (
    <>
      <SectionHeading title={t('settings.dayHeading')} />
      <Card spacing="rows">
        <ListRow
          icon="trophy"
          iconColor="physical"
          title={t('settings.level.title')}
          value={t(`common.levels.${level}`)}
          onPress={() => navigation.navigate('LevelSettings')}
        />
        <ListRow
          icon="bell"
          iconColor="yellow"
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.times', {
            morning: formatPickerValue('time', morningReminder),
            night: formatPickerValue('time', nightReminder),
          })}
          onPress={() => navigation.navigate('ReminderSettings')}
        />
        <ListRow
          icon="globe"
          iconColor="mental"
          title={t('settings.timeZone.title')}
          value={describeTimeZone(timezone).city}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <ListRow
          icon="away"
          iconColor="spiritual"
          title={t('settings.timeAway.title')}
          subtitle={t('settings.timeAway.detail')}
          onPress={() => navigation.navigate('TimeAway')}
        />
      </Card>
    </>
  );
}
