import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function CheckInCompleteScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">CheckInComplete</AppText>
    </Screen>
  );
}
