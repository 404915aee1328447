import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function RoutinesScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Routines</AppText>
    </Screen>
  );
}
