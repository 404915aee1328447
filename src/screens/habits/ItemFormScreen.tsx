import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {type ItemOfType, type ItemType} from '../../domain/items';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useArchiveItem} from '../../hooks/habits/useArchiveItem';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {ITEM_FEATURES} from './itemFeatures';

interface ItemFormScreenProps<Values extends FieldValues, Draft> {
  type: ItemType;
  title: string;
  /** Undefined for a new item. */
  item: ItemOfType<ItemType> | undefined;
  form: UseFormReturn<Values, unknown, Draft>;
  /** Resolves to false if the draft was not stored, which keeps the form open. */
  onSave: (draft: Draft) => Promise<boolean>;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: (draft: Draft) => void;
  children: ReactNode;
}

/** The frame of a routine or training item's form: Save, Delete and the discard guard. */
export function ItemFormScreen<Values extends FieldValues, Draft>({
  type,
  title,
  item,
  form,
  onSave,
  onSaved,
  children,
}: ItemFormScreenProps<Values, Draft>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate(ITEM_FEATURES[type]);
  const archiveItem = useArchiveItem(type);
  const {isDirty, isSubmitting} = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(async draft => {
    if (await onSave(draft)) {
      markSaved();
      (onSaved ?? navigation.goBack)(draft);
    }
  });

  async function deleteItem(deletedItem: ItemOfType<ItemType>): Promise<void> {
    if (await archiveItem(deletedItem)) {
      markSaved();
      navigation.goBack();
    }
  }

  const deleteButton = item && (
    <IconButton
      icon="trash"
      variant="outline"
      label={t('common.delete')}
      onPress={() => deleteItem(item)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={deleteButton} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={() => runIfEntitled(submitForm)}
        />
      }>
      <ReadOnlyBanner feature={ITEM_FEATURES[type]} />
      {children}
    </Screen>
  );
}
