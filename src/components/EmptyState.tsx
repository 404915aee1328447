import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {Illustration, type IllustrationName} from './illustrations/Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  message: string;
  title?: string;
  action?: {label: string; onPress: () => void; icon?: IconName; isLoading?: boolean};
  /** Smaller, for use inside a card. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  message,
  title,
  action,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  return (
    <View className={isCompact ? 'items-center gap-3' : 'items-center gap-4 px-2 py-8'}>
      <Illustration name={illustration} size={isCompact ? 88 : 136} />
      <View className="max-w-[320px] gap-1">
        {title ? (
          <AppText variant={isCompact ? 'heading' : 'subtitle'} isHeading className="text-center">
            {title}
          </AppText>
        ) : null}
        <AppText variant={isCompact ? 'body' : 'reading'} tone="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {action && (
        <Button {...action} isCompact={isCompact} variant={isCompact ? 'secondary' : 'primary'} />
      )}
    </View>
  );
}
