import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {AppText, type TextVariant} from './AppText';
import {Icon} from './Icon';

const AVATAR_COLORS = ['lavender', 'peach', 'sky', 'mint', 'rose', 'sand'] as const;

/** A letter or digit of any script, with its combining marks. */
const INITIAL_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

function getTextVariant(size: number): TextVariant {
  if (size >= 80) {
    return 'display';
  }
  return size >= 56 ? 'subtitle' : 'label';
}

type AvatarProps = {name: string; size?: number} & (
  {onPress?: undefined; label?: undefined} | {onPress: () => void; label: string}
);

/** Returns the initials of the first and last word of `name` that have one. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(INITIAL_PATTERN) ?? []);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

/** Initials on a color derived from `name`. With `onPress` it is a button named `label`. */
export function Avatar({name, size = 44, onPress, label}: AvatarProps): ReactElement {
  const {colors} = useTheme();
  const initials = getInitials(name);
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? 'lavender';

  const circle = (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: colors[color]}}>
      {initials ? (
        <AppText variant={getTextVariant(size)} tone="ink" allowFontScaling={false}>
          {initials}
        </AppText>
      ) : (
        <Icon name="user" size={size / 2} color="ink" isFilled />
      )}
    </View>
  );
  if (!onPress) {
    return circle;
  }
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-70">
      {circle}
    </Pressable>
  );
}
