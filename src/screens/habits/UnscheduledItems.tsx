import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {RowText} from '../../components/RowText';
import {getItemName, getLatestSchedule, type ItemOfType, type ItemType} from '../../domain/items';
import {formatWeekdays} from './weekdays';

/** One line that counts the items that are not due, and opens to show their days. */
export function UnscheduledItems({items}: {items: ItemOfType<ItemType>[]}): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60">
        <Icon name="calendar" size={24} color="control" />
        <AppText tone="secondary" className="shrink">
          {t('habits.unscheduled', {count: items.length})}
        </AppText>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={14} color="secondary" />
      </Pressable>
      {isExpanded &&
        items.map(item => (
          <View key={item.id} className="flex-row py-1.5 pl-9">
            <RowText
              title={getItemName(item)}
              subtitle={formatWeekdays(getLatestSchedule(item).weekdays)}
            />
          </View>
        ))}
    </View>
  );
}
