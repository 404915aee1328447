import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ROUTINE_SLOTS, type RoutineSlot} from '../../domain/routines';
import {SLOT_ICONS} from './slotIcons';

interface SlotControlProps {
  value: RoutineSlot;
  onChange: (slot: RoutineSlot) => void;
}

export function SlotControl({value, onChange}: SlotControlProps): ReactElement {
  const {t} = useTranslation();
  const options = ROUTINE_SLOTS.map(slot => ({
    value: slot,
    label: t(`routines.slots.${slot}`),
    icon: SLOT_ICONS[slot].icon,
  }));
  return (
    <SegmentedControl
      label={t('routines.slotLabel')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
