import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useOptionalAccount} from '../../hooks/account/useAccount';
import {useReminderSchedule} from '../../hooks/reminders/useReminderSchedule';
import {useServices} from '../../hooks/session/useServices';

function AthleteReminders(): null {
  const {push} = useServices();
  const navigation = useNavigation();
  useReminderSchedule();
  useEffect(
    () =>
      push.onMessage(({kind, wasOpened}) => {
        if (kind === 'reminder' && wasOpened) {
          navigation.navigate('AthleteTabs', {screen: 'Today'}, {pop: true});
        }
      }),
    [navigation, push],
  );
  return null;
}

// Not a cleanup of AthleteReminders: Android also unmounts the app when its activity closes.
function CancelledReminders(): null {
  const {push} = useServices();
  useEffect(() => {
    push.scheduleReminders([]).catch(console.warn);
  }, [push]);
  return null;
}

/** Schedules reminders while an athlete is signed in, and cancels them otherwise. Draws nothing. */
export function Reminders(): ReactElement {
  return useOptionalAccount()?.profile ? <AthleteReminders /> : <CancelledReminders />;
}
