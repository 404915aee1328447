import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import type {GatedFeature} from '../../domain/access';

export function PaywallScreen(
  _props: StaticScreenProps<{feature?: GatedFeature} | undefined>,
): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Paywall</AppText>
    </Screen>
  );
}
