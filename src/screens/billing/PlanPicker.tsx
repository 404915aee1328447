import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {OptionCard} from '../../components/OptionCard';
import {Pill} from '../../components/Pill';
import {calculateMonthlyCents, calculateSavingPercent} from '../../domain/access';
import type {Plan} from '../../models/billing';

interface PlanPickerProps {
  plans: Plan[];
  value: Plan['id'];
  onChange: (planId: Plan['id']) => void;
}

function formatCents(cents: number, currency: string): string {
  return (cents / 100).toLocaleString('en-US', {style: 'currency', currency});
}

export function formatBilledPrice({period, priceCents, currency}: Plan): string {
  return t(`billing.pricePer.${period}`, {price: formatCents(priceCents, currency)});
}

export function PlanPicker({plans, value, onChange}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('billing.plans.label')} className="gap-3">
      {plans.map(plan => {
        const savingPercent = calculateSavingPercent(plan, plans);
        const monthlyPrice = formatCents(calculateMonthlyCents(plan), plan.currency);
        return (
          <OptionCard
            key={plan.id}
            title={t(`billing.plans.${plan.id}`)}
            isSelected={plan.id === value}
            onPress={() => onChange(plan.id)}>
            <AppText variant="subtitle">{formatBilledPrice(plan)}</AppText>
            {savingPercent > 0 && (
              <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Pill tone="lime" label={t('billing.plans.saving', {percent: savingPercent})} />
                <AppText variant="caption" tone="secondary">
                  {t('billing.plans.monthlyEquivalent', {price: monthlyPrice})}
                </AppText>
              </View>
            )}
          </OptionCard>
        );
      })}
    </View>
  );
}
