import {PaywallScreen} from '../../screens/billing/PaywallScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';

export const settingsScreens = {Paywall: PaywallScreen, Settings: SettingsScreen};
