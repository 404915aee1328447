import {PaywallScreen} from '../../screens/billing/PaywallScreen';
import {SignedInPhonesScreen} from '../../screens/families/SignedInPhonesScreen';
import {DeleteAccountScreen} from '../../screens/settings/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/settings/EditProfileScreen';
import {ExportScreen} from '../../screens/settings/ExportScreen';
import {LevelSettingsScreen} from '../../screens/settings/LevelSettingsScreen';
import {PrivacyScreen} from '../../screens/settings/PrivacyScreen';
import {ReminderSettingsScreen} from '../../screens/settings/ReminderSettingsScreen';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';
import {TimeZoneScreen} from '../../screens/settings/TimeZoneScreen';

export const settingsScreens = {
  Paywall: PaywallScreen,
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  SignedInPhones: SignedInPhonesScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};

export const athleteSettingsScreens = {
  LevelSettings: LevelSettingsScreen,
  ReminderSettings: ReminderSettingsScreen,
  TimeZone: TimeZoneScreen,
  Export: ExportScreen,
};
