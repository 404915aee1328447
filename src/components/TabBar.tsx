import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {clsx} from 'clsx';
import {type ReactElement, useContext, useState} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {CONTENT_COLUMN} from '../theme/layout';
import {useScaledWidth} from '../theme/useScaledWidth';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const SLIDE_DURATION_MS = 300;
const ICON_SIZE = 20;
/** The scaled width below which icons go above their labels. */
const MIN_INLINE_WIDTH = 356;

/** Creates a route's `tabBarIcon` option. */
export function createTabIcon(name: IconName): BottomTabNavigationOptions['tabBarIcon'] {
  return ({focused, size}) => (
    <Icon name={name} size={size} color={focused ? 'onPrimary' : 'secondary'} isFilled={focused} />
  );
}

function ActivePill({index, width}: {index: number; width: number}): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(index * width, {duration: SLIDE_DURATION_MS})}],
  }));
  return (
    <Animated.View style={[{position: 'absolute', top: 0, bottom: 0, width}, slideStyle]}>
      <View className="flex-1 rounded-full bg-primary" />
    </Animated.View>
  );
}

/** The floating tab bar. It reads each route's `title` and `tabBarIcon` options. */
export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const {colors} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [rowWidth, setRowWidth] = useState(0);
  const isStacked = useScaledWidth() < MIN_INLINE_WIDTH;

  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{paddingBottom: Math.max(insets.bottom, 16), pointerEvents: 'box-none'}}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      <View style={[CONTENT_COLUMN, {paddingHorizontal: 18}]}>
        <View
          className="rounded-full border border-card-border bg-surface p-2"
          style={{boxShadow: `0 8px 24px ${colors.floatingShadow}`}}>
          <View
            role="tablist"
            className="flex-row"
            onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
            {rowWidth > 0 && (
              <ActivePill index={state.index} width={rowWidth / state.routes.length} />
            )}
            {state.routes.map((route, index) => {
              const {title = route.name, tabBarIcon} = descriptors[route.key]?.options ?? {};
              const isFocused = index === state.index;
              const tone = isFocused ? 'onPrimary' : 'secondary';

              function selectTab(): void {
                const event = navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                if (!isFocused && !event.defaultPrevented) {
                  navigation.navigate(route.name, route.params);
                }
              }

              return (
                <Pressable
                  key={route.key}
                  role="tab"
                  aria-label={title}
                  aria-selected={isFocused}
                  onPress={selectTab}
                  className={clsx(
                    'min-h-[50px] flex-1 items-center justify-center active:opacity-70',
                    isStacked ? 'py-1' : 'flex-row gap-1.5',
                  )}>
                  {tabBarIcon?.({focused: isFocused, color: colors[tone], size: ICON_SIZE})}
                  <AppText
                    variant={isStacked ? 'caption' : 'label'}
                    weight="semibold"
                    tone={tone}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}>
                    {title}
                  </AppText>
                </Pressable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}
