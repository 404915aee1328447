import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {FormTextField} from '../../components/FormTextField';
import {Sheet} from '../../components/Sheet';
import {formatDate} from '../../domain/dateFormats';
import {createDecimalSchema} from '../../domain/fields';
import type {NumberRange} from '../../domain/limits';
import {useToday} from '../../hooks/clock/useClock';
import {useIsDateEditable} from '../../hooks/clock/useIsDateEditable';
import type {LocalDate} from '../../models/calendar';
import {DraftSheet} from '../shared/DraftSheet';

interface AmountFormProps {
  label: string;
  hint: string;
  suffix: string;
  range: NumberRange;
  initialAmount: number;
  /** Amounts that one tap saves. */
  presets: {label: string; amount: number}[];
  /** Resolves to false if the amount was not stored, which keeps the sheet open. */
  onSave: (amount: number) => Promise<boolean>;
  onClose: () => void;
}

function AmountForm({
  range,
  initialAmount,
  presets,
  onSave,
  onClose,
  onDirtyChange,
  ...fieldProps
}: AmountFormProps & {onDirtyChange: (isDirty: boolean) => void}): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({amount: createDecimalSchema(range)})),
    defaultValues: {amount: initialAmount === 0 ? '' : String(initialAmount)},
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  async function saveAmount(amount: number): Promise<void> {
    if (await onSave(amount)) {
      onClose();
    }
  }
  const submitForm = handleSubmit(({amount}) => saveAmount(amount));

  return (
    <>
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {presets.map(({label, amount}) => (
            <Chip key={label} label={label} onPress={() => saveAmount(amount)} />
          ))}
        </View>
      )}
      <FormTextField
        {...fieldProps}
        control={control}
        name="amount"
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </>
  );
}

/** Asks for one number for `date`, and names that day unless it is today. It is open while mounted. */
export function AmountSheet({
  title,
  date,
  ...formProps
}: AmountFormProps & {title: string; date: LocalDate}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const weekday = formatDate(date, 'weekday');
  const isEditable = useIsDateEditable(date);

  if (!isEditable) {
    return (
      <Sheet
        isOpen
        title={t('checkIn.yesterday.closedTitle', {weekday})}
        onClose={formProps.onClose}>
        <AppText tone="secondary">{t('checkIn.yesterday.closedMessage')}</AppText>
      </Sheet>
    );
  }
  return (
    <DraftSheet
      title={date === today ? title : t('habits.titleForDay', {title, weekday})}
      onClose={formProps.onClose}
      renderForm={onDirtyChange => <AmountForm {...formProps} onDirtyChange={onDirtyChange} />}
    />
  );
}
