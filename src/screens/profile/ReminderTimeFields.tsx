import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateTimeField} from '../../components/DateTimeField';
import {IconTile} from '../../components/IconTile';
import type {ReminderTimes} from '../../domain/reminders';

const REMINDER_FIELDS = [
  {name: 'morningReminder', icon: 'sun', color: 'yellow'},
  {name: 'nightReminder', icon: 'moon', color: 'lavender'},
] as const;

interface ReminderTimeFieldsProps {
  value: ReminderTimes;
  onChange: (times: ReminderTimes) => void;
}

export function ReminderTimeFields({
  value: {morningReminder, nightReminder},
  onChange,
}: ReminderTimeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const times = {morningReminder, nightReminder};
  return (
    <View className="gap-4">
      {REMINDER_FIELDS.map(({name, icon, color}) => (
        <View key={name} className="flex-row items-end gap-3">
          <IconTile icon={icon} color={color} size={48} />
          <DateTimeField
            mode="time"
            label={t(`onboarding.reminders.${name}`)}
            value={times[name]}
            onChange={time => onChange({...times, [name]: time})}
            className="flex-1"
          />
        </View>
      ))}
    </View>
  );
}
