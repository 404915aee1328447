import type {ReactElement} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {CONTENT_GAP} from '../theme/layout';
import {type ScreenChromeProps, ScreenFrame} from './ScreenFrame';

interface ListScreenProps<Item>
  extends ScreenChromeProps, Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Space between items. */
  gap?: number;
}

/** A Screen whose content is a virtualized list. It takes FlatList's props. */
export function ListScreen<Item>({
  glow,
  header,
  footer,
  overlay,
  onRefresh,
  isRefreshing,
  gap = CONTENT_GAP,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame
      {...{glow, header, footer, overlay, onRefresh, isRefreshing}}
      renderScrollView={(scrollProps, keyboardOffset) => (
        <FlatList
          {...scrollProps}
          contentContainerStyle={[scrollProps.contentContainerStyle, {gap}]}
          keyboardDismissMode="on-drag"
          renderScrollComponent={props => (
            <KeyboardAwareScrollView {...props} bottomOffset={keyboardOffset} />
          )}
          {...listProps}
        />
      )}
    />
  );
}
