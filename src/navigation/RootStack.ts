import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useOptionalAccount} from '../hooks/account/useAccount';
import {AthleteTabs} from './AthleteTabs';
import {adultScreens, coachScreens} from './screens/adultScreens';
import {authScreens, onboardingScreens} from './screens/authScreens';
import {checkInScreens} from './screens/checkInScreens';
import {connectionScreens} from './screens/connectionScreens';
import {familyScreens} from './screens/familyScreens';
import {goalScreens} from './screens/goalScreens';
import {habitScreens} from './screens/habitScreens';
import {mindsetScreens} from './screens/mindsetScreens';
import {progressScreens} from './screens/progressScreens';
import {athleteSettingsScreens, settingsScreens} from './screens/settingsScreens';

function useIsSignedOut(): boolean {
  return useOptionalAccount() === null;
}

function useNeedsOnboarding(): boolean {
  return useOptionalAccount()?.role === null;
}

function useIsAthlete(): boolean {
  return useOptionalAccount()?.role === 'athlete';
}

function useIsAdult(): boolean {
  const role = useOptionalAccount()?.role;
  return role === 'parent' || role === 'coach';
}

function useIsCoach(): boolean {
  return useOptionalAccount()?.role === 'coach';
}

function useIsOnboarded(): boolean {
  return Boolean(useOptionalAccount()?.role);
}

/** The account decides which groups exist. The first screen of the first such group is home. */
export const RootStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  groups: {
    SignedOut: {if: useIsSignedOut, screens: authScreens},
    Onboarding: {if: useNeedsOnboarding, screens: onboardingScreens},
    Athlete: {
      if: useIsAthlete,
      screens: {
        AthleteTabs,
        ...checkInScreens,
        ...habitScreens,
        ...progressScreens,
        ...mindsetScreens,
        ...goalScreens,
        ...connectionScreens,
        ...athleteSettingsScreens,
      },
    },
    Adult: {if: useIsAdult, screens: {...adultScreens, ...familyScreens}},
    Coach: {if: useIsCoach, screens: coachScreens},
    Onboarded: {if: useIsOnboarded, screens: settingsScreens},
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation()` everywhere from the params that the screens declare.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
