import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import '../global.css';
import '../translations/i18n';
import {AppearanceContext, useStoredAppearance} from './hooks/preferences/useAppearance';
import {SessionProvider} from './hooks/session/SessionProvider';
import {ServicesContext} from './hooks/session/useServices';
import {RootNavigator} from './navigation/RootNavigator';
import {CrashScreen} from './screens/crash/CrashScreen';
import type {Services} from './services/interfaces';
import {ThemeProvider} from './theme/ThemeProvider';

export function App({services}: {services: Services}): ReactElement {
  const appearanceSetting = useStoredAppearance(services.storage);
  return (
    <ServicesContext value={services}>
      <AppearanceContext value={appearanceSetting}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider appearance={appearanceSetting.appearance}>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={() => services.display.hideLaunchScreen()}>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppearanceContext>
    </ServicesContext>
  );
}
