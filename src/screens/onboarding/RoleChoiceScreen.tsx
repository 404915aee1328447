import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function RoleChoiceScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">RoleChoice</AppText>
    </Screen>
  );
}
