import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface StreakPillProps {
  count: number;
  /** Drops the pill, for use at the end of a row. */
  isInline?: boolean;
}

export function StreakPill({count, isInline = false}: StreakPillProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="img"
      accessible
      aria-label={t('common.streak', {count})}
      className={clsx(
        'flex-row items-center gap-1',
        !isInline && 'min-h-11 rounded-full border border-card-border bg-card px-3',
      )}>
      <Icon
        name="streak"
        size={isInline ? 14 : 16}
        color={count > 0 ? 'physical' : 'control'}
        isFilled
      />
      <AppText variant={isInline ? 'body' : 'label'} tone={isInline ? 'secondary' : 'text'}>
        {count}
      </AppText>
    </View>
  );
}
