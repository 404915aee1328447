import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function AddChildScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">AddChild</AppText>
    </Screen>
  );
}
