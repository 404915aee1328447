import {t} from 'i18next';
import type {TrainingUnit} from '../../domain/training';

/** Spells an amount with its unit: "50 reps", "10 min" or, for a count, "30". */
export function formatAmount(count: number, unit: TrainingUnit): string {
  return t(`training.amounts.${unit}`, {count});
}
