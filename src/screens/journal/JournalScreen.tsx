import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function JournalScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Journal</AppText>
    </Screen>
  );
}
