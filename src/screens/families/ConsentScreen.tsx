import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';

type Props = StaticScreenProps<{code: string; athleteName: string}>;

export function ConsentScreen({route}: Props): ReactElement {
  return (
    <Screen>
      <AppText variant="title">{route.params.athleteName}</AppText>
    </Screen>
  );
}
