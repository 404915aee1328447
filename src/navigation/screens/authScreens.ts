import {SignInCodeScreen} from '../../screens/auth/SignInCodeScreen';
import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {ChildSignInScreen} from '../../screens/families/ChildSignInScreen';
import {AdultOnboardingScreen} from '../../screens/onboarding/AdultOnboardingScreen';
import {AthleteOnboardingScreen} from '../../screens/onboarding/AthleteOnboardingScreen';
import {RoleChoiceScreen} from '../../screens/onboarding/RoleChoiceScreen';

export const authScreens = {
  Welcome: WelcomeScreen,
  SignInCode: SignInCodeScreen,
  ChildSignIn: ChildSignInScreen,
};

export const onboardingScreens = {
  RoleChoice: RoleChoiceScreen,
  AthleteOnboarding: AthleteOnboardingScreen,
  AdultOnboarding: AdultOnboardingScreen,
};
