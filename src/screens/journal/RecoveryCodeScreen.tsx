import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function RecoveryCodeScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">RecoveryCode</AppText>
    </Screen>
  );
}
