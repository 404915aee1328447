import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Paywall</AppText>
    </Screen>
  );
}
