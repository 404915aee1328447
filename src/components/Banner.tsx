import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {LiveRegion} from './LiveRegion';

const TONES = {
  info: {backgroundClass: 'bg-accent-soft', icon: 'info', color: 'accent'},
  success: {backgroundClass: 'bg-success-soft', icon: 'success', color: 'success'},
  warning: {backgroundClass: 'bg-warning-soft', icon: 'warning', color: 'warning'},
  error: {backgroundClass: 'bg-error-soft', icon: 'warning', color: 'error'},
  offline: {backgroundClass: 'bg-track', icon: 'offline', color: 'secondary'},
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  onDismiss?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {backgroundClass, icon: defaultIcon, color} = TONES[tone];
  // Only the text beside the dismiss button makes room for it.
  const firstLineClass = onDismiss && 'pr-7';
  return (
    <LiveRegion
      role={tone === 'error' ? 'alert' : 'status'}
      className="flex-row items-start gap-3 rounded-2xl bg-card px-4 py-3">
      {/* The card color beneath keeps this translucent tint from mixing with the glow. */}
      <View
        className={clsx('absolute bottom-0 left-0 right-0 top-0 rounded-2xl', backgroundClass)}
      />
      <Icon name={icon ?? defaultIcon} color={color} isFilled />
      <View className="flex-1 items-start">
        {title ? (
          <AppText variant="label" className={firstLineClass}>
            {title}
          </AppText>
        ) : null}
        <AppText className={title ? undefined : firstLineClass}>{message}</AppText>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className="-mb-2.5 min-h-11 min-w-11 justify-center active:opacity-60">
            <AppText variant="label" className="underline">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.dismiss')}
          onPress={onDismiss}
          className="absolute right-0 top-0"
        />
      )}
    </LiveRegion>
  );
}
