import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Settings</AppText>
    </Screen>
  );
}
