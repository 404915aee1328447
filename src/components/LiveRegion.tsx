import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/** A View whose changes TalkBack announces. iOS has no live regions. */
export function LiveRegion(props: ViewProps): ReactElement {
  // React Native otherwise moves the children out of the native view, or drops the view.
  return <View aria-live="polite" collapsable={false} {...props} />;
}
