import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {AppText} from '../../src/components/AppText';
import {Banner} from '../../src/components/Banner';
import {Button} from '../../src/components/Button';
import {Card} from '../../src/components/Card';
import {ChipGroup, type ChoiceOption} from '../../src/components/ChipGroup';
import type {PurchaseOutcome} from '../../src/services/billing';
import type {SectionProps} from './sectionProps';

const OUTCOME_OPTIONS: ChoiceOption<PurchaseOutcome>[] = [
  {value: 'purchased', label: 'Succeed'},
  {value: 'pending', label: 'Stay pending'},
  {value: 'cancelled', label: 'Get cancelled'},
  {value: 'failed', label: 'Fail'},
];

export function BillingSection({services: {fakeBilling}}: SectionProps): ReactElement {
  const [outcome, setOutcome] = useState(fakeBilling.purchaseOutcome);
  const command = useMutation({mutationFn: (runCommand: () => Promise<void>) => runCommand()});

  function selectOutcome(newOutcome: PurchaseOutcome): void {
    fakeBilling.purchaseOutcome = newOutcome;
    setOutcome(newOutcome);
  }

  return (
    <Card>
      <AppText variant="heading">Purchases</AppText>
      <ChipGroup
        label="Purchases"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={selectOutcome}
      />
      <Button
        label="Approve the pending purchase"
        variant="secondary"
        isCompact
        onPress={() => command.mutate(fakeBilling.approvePendingPurchase)}
      />
      <Button
        label="Expire the trial or membership"
        variant="secondary"
        isCompact
        onPress={() => command.mutate(fakeBilling.expireEntitlement)}
      />
      {command.isSuccess && <Banner tone="success" message="Done." />}
      {command.error && <Banner tone="error" message={command.error.message} />}
    </Card>
  );
}
