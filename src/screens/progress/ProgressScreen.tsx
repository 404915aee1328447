import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function ProgressScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">Progress</AppText>
    </Screen>
  );
}
