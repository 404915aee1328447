import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function TimeAwayScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">TimeAway</AppText>
    </Screen>
  );
}
