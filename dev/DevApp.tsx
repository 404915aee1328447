import {type ReactElement, useCallback, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {App} from '../src/App';
import {type BaseServices, createDevServices, followServerClock} from './devServices';
import {DevMenu} from './menu/DevMenu';
import {PushNotification} from './PushNotification';

interface DevAppProps {
  baseServices: BaseServices;
  isMenuVisible?: boolean;
  hasFakeStore?: boolean;
}

/** The app with the dev stand-ins handed in, and the dev menu over it. */
export function DevApp({
  baseServices,
  isMenuVisible = true,
  hasFakeStore = true,
}: DevAppProps): ReactElement {
  const services = useMemo(
    () => createDevServices(baseServices, {hasFakeStore}),
    [baseServices, hasFakeStore],
  );
  const [launchCount, setLaunchCount] = useState(0);

  const launchApp = useCallback(async () => {
    await followServerClock(services);
    setLaunchCount(count => count + 1);
  }, [services]);
  useEffect(() => void launchApp(), [launchApp]);

  return (
    <View style={{flex: 1}}>
      {launchCount > 0 && <App key={launchCount} services={services} />}
      <PushNotification push={services.push} />
      {isMenuVisible && <DevMenu services={services} restartApp={launchApp} />}
    </View>
  );
}
