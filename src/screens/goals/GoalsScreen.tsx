import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function GoalsScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Goals</AppText>
    </Screen>
  );
}
