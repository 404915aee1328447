import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {RowText} from '../../components/RowText';

interface SortableItemRowProps {
  name: string;
  detail: ReactNode;
  onOpen: () => void;
  hasMoveButtons: boolean;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

export function SortableItemRow({
  name,
  detail,
  onOpen,
  hasMoveButtons,
  isFirst,
  isLast,
  onMove,
}: SortableItemRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card spacing="none" className={clsx('flex-row items-center pr-2', hasMoveButtons && 'pl-4')}>
      {!hasMoveButtons && (
        <Sortable.Handle>
          <View testID="drag-handle" className="h-16 w-12 items-center justify-center">
            <Icon name="dragHandle" color="control" />
          </View>
        </Sortable.Handle>
      )}
      <Pressable
        role="button"
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-2 py-3 pr-2 active:opacity-60">
        <RowText title={name} subtitle={detail} weight="semibold" />
        {!hasMoveButtons && <Icon name="chevronRight" size={16} color="secondary" />}
      </Pressable>
      {hasMoveButtons && (
        <View className="flex-row gap-1">
          <IconButton
            icon="arrowUp"
            variant="tonal"
            label={t('habits.moveUp', {name})}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrowDown"
            variant="tonal"
            label={t('habits.moveDown', {name})}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </View>
      )}
    </Card>
  );
}
