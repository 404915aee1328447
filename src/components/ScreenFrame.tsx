import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext, useState} from 'react';
import {RefreshControl, type ScrollViewProps, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, GUTTER} from '../theme/layout';
import {useTheme} from '../theme/useTheme';
import {Glow, type GlowHue} from './Glow';

export interface ScreenChromeProps {
  glow?: GlowHue;
  /** Stays above the scrolling content. A header that should scroll away goes in the content. */
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Drawn over the whole screen, such as Confetti. */
  overlay?: ReactNode;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

interface ScreenFrameProps extends ScreenChromeProps {
  renderScrollView: (scrollProps: ScrollViewProps, keyboardOffset: number) => ReactElement;
}

/** Keeps a focused field's hint or error visible above the keyboard. */
const FIELD_CLEARANCE = 56;

/** The chrome that Screen and ListScreen share. */
export function ScreenFrame({
  glow = 'violet',
  header,
  footer,
  overlay,
  onRefresh,
  isRefreshing = false,
  renderScrollView,
}: ScreenFrameProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollProps: ScrollViewProps = {
    style: {flex: 1},
    contentContainerStyle: [
      CONTENT_COLUMN,
      {
        flexGrow: 1,
        paddingTop: header ? 4 : 16,
        paddingBottom: GUTTER + (footer ? 0 : bottomInset),
      },
    ],
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.secondary}
      />
    ),
  };

  return (
    <View
      className="flex-1 bg-page"
      style={{paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
      <Glow hue={glow} />
      {header ? (
        <View className="pb-2 pt-4" style={CONTENT_COLUMN}>
          {header}
        </View>
      ) : null}
      {renderScrollView(scrollProps, FIELD_CLEARANCE + (footer ? footerHeight : 0))}
      {footer ? (
        <KeyboardStickyView offset={{opened: bottomInset}}>
          <View className="bg-page" style={{paddingBottom: bottomInset}}>
            <View
              className="gap-2 pb-4 pt-3"
              style={CONTENT_COLUMN}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
      {overlay}
    </View>
  );
}
