import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getItemName, type ItemOfType, type ItemType, listActiveItems} from '../../domain/items';
import {MAX_ITEM_COUNTS} from '../../domain/limits';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useReorderItems} from '../../hooks/habits/useReorderItems';
import {useRecords} from '../../hooks/records/useRecords';
import {useServices} from '../../hooks/session/useServices';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {ItemCountNote} from './ItemCountNote';
import {ITEM_FEATURES} from './itemFeatures';
import {SortableItemRow} from './SortableItemRow';

interface ItemListScreenProps<Type extends ItemType> {
  type: Type;
  title: string;
  items: ItemOfType<Type>[];
  renderDetail: (item: ItemOfType<Type>) => ReactNode;
  onOpenItem: (id: string) => void;
  addLabel: string;
  onAdd: () => void;
  /** Chooses which items are listed. */
  filter?: ReactNode;
  emptyState: ReactNode;
  suggestions: ReactNode;
}

/** The editor that routines and training share: a sortable list, suggestions and an Add button. */
export function ItemListScreen<Type extends ItemType>({
  type,
  title,
  items,
  renderDetail,
  onOpenItem,
  addLabel,
  onAdd,
  filter,
  emptyState,
  suggestions,
}: ItemListScreenProps<Type>): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {isReadOnly, runIfEntitled} = useFeatureGate(ITEM_FEATURES[type]);
  const reorderItems = useReorderItems(type);
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const [isReordering, setIsReordering] = useState(false);
  // The grid keeps a dragged order itself. A new key returns it to the stored order.
  const [gridKey, setGridKey] = useState(0);

  const count = useRecords(records => listActiveItems(records, type).length);
  const isFull = count >= MAX_ITEM_COUNTS[type];

  async function moveItem(item: ItemOfType<Type>, toIndex: number): Promise<void> {
    const ids = items.map(({id}) => id).filter(id => id !== item.id);
    ids.splice(toIndex, 0, item.id);
    if (await reorderItems(ids)) {
      AccessibilityInfo.announceForAccessibility(
        t('habits.position', {name: getItemName(item), position: toIndex + 1, count: ids.length}),
      );
    } else {
      setGridKey(gridKey + 1);
    }
  }

  const reorderButton = items.length > 1 && (
    <Button
      variant="text"
      isCompact
      label={t(isReordering ? 'common.done' : 'habits.reorder')}
      onPress={() => runIfEntitled(() => setIsReordering(!isReordering))}
      className="-mr-3"
    />
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} trailing={reorderButton} />}
      footer={
        <Button
          icon="plus"
          label={addLabel}
          isDisabled={isFull}
          onPress={() => runIfEntitled(onAdd)}
        />
      }>
      <ReadOnlyBanner feature={ITEM_FEATURES[type]} />
      {filter}
      {items.length === 0 ? (
        <View className="py-3">{emptyState}</View>
      ) : (
        <Sortable.Grid
          key={gridKey}
          data={items}
          rowGap={8}
          customHandle
          overDrag="vertical"
          activeItemScale={1.03}
          dragActivationDelay={0}
          scrollableRef={scrollRef}
          sortEnabled={!isReadOnly}
          onDragStart={() => haptics.playTap()}
          onDragEnd={({fromIndex, toIndex}) => {
            const item = items[fromIndex];
            if (item && fromIndex !== toIndex) {
              void moveItem(item, toIndex);
            }
          }}
          renderItem={({item, index}) => (
            <SortableItemRow
              name={getItemName(item)}
              detail={renderDetail(item)}
              onOpen={() => onOpenItem(item.id)}
              hasMoveButtons={isReordering && !isReadOnly}
              isFirst={index === 0}
              isLast={index === items.length - 1}
              onMove={offset => moveItem(item, index + offset)}
            />
          )}
        />
      )}
      {count > 0 && <ItemCountNote type={type} count={count} />}
      {!isFull && suggestions}
    </Screen>
  );
}
