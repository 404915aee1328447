import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function MindsetScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Mindset</AppText>
    </Screen>
  );
}
