import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function RosterScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Roster</AppText>
    </Screen>
  );
}
