import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

export function GoalFinderScreen(): ReactElement {
  return (
    <Screen>
      <AppText variant="title">GoalFinder</AppText>
    </Screen>
  );
}
