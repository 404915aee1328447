import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import type {ItemType} from '../../domain/items';
import {MAX_ITEM_COUNTS} from '../../domain/limits';

export function ItemCountNote({type, count}: {type: ItemType; count: number}): ReactElement {
  const {t} = useTranslation();
  const maxCount = MAX_ITEM_COUNTS[type];
  const isFull = count >= maxCount;
  return (
    <AppText variant="caption" tone={isFull ? 'warning' : 'secondary'} className="text-center">
      {isFull
        ? t('habits.limits.itemCount', {maxCount})
        : t(`habits.usage.${type}`, {count, maxCount})}
    </AppText>
  );
}
