import {WelcomeScreen} from '../../screens/auth/WelcomeScreen';
import {RoleChoiceScreen} from '../../screens/onboarding/RoleChoiceScreen';

export const authScreens = {Welcome: WelcomeScreen};

export const onboardingScreens = {RoleChoice: RoleChoiceScreen};
