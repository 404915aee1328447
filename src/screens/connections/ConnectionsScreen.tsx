import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function ConnectionsScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Connections</AppText>
    </Screen>
  );
}
