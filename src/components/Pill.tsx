import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const TONES = {
  neutral: {backgroundClass: 'bg-track', textTone: 'text'},
  accent: {backgroundClass: 'bg-accent-soft', textTone: 'accent'},
  success: {backgroundClass: 'bg-success-soft', textTone: 'success'},
  warning: {backgroundClass: 'bg-warning-soft', textTone: 'warning'},
  error: {backgroundClass: 'bg-error-soft', textTone: 'error'},
  lime: {backgroundClass: 'bg-lime', textTone: 'ink'},
} as const;

export type PillTone = keyof typeof TONES;

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
  className?: string;
}

/** A status tag, as wide as its label. */
export function Pill({label, tone = 'neutral', icon, className}: PillProps): ReactElement {
  const {backgroundClass, textTone} = TONES[tone];
  return (
    <View className={clsx('flex-row', className)}>
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          backgroundClass,
        )}>
        {icon && <Icon name={icon} size={14} color={textTone} isFilled />}
        <AppText variant="caption" weight="semibold" tone={textTone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
