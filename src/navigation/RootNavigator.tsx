import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {OverlayProvider} from '../components/OverlayProvider';
import {useServices} from '../hooks/session/useServices';
import {Reminders} from '../screens/reminders/Reminders';
import {useNavigationTheme} from '../theme/useNavigationTheme';
import {RootStack} from './RootStack';

const RootStackNavigator = RootStack.getComponent();

export function RootNavigator(): ReactElement {
  const {display, DateTimePicker} = useServices();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}
      onReady={() => display.hideLaunchScreen()}>
      <OverlayProvider DateTimePicker={DateTimePicker}>
        <RootStackNavigator />
        <Reminders />
      </OverlayProvider>
    </NavigationContainer>
  );
}
