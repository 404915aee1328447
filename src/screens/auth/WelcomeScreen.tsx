import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Welcome</AppText>
    </Screen>
  );
}
