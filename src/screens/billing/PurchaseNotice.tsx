import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import type {Purchase} from '../../hooks/billing/usePurchase';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';

const OUTCOME_TONES = {
  purchased: 'success',
  restored: 'success',
  pending: 'info',
  cancelled: 'info',
  nothing_to_restore: 'info',
  unavailable: 'warning',
  failed: 'error',
} as const;

/** Says how the latest purchase or restore ended. */
export function PurchaseNotice({
  purchase: {outcome, error},
}: {
  purchase: Purchase;
}): ReactElement | null {
  const {t} = useTranslation();
  if (error) {
    const message = getErrorMessage(error, {
      unreachable: t('billing.errors.unreachable'),
      invalid_receipt: t('billing.errors.invalidReceipt'),
      receipt_already_used: t('billing.errors.receiptAlreadyUsed'),
    });
    return <Banner tone="error" message={message} />;
  }
  return outcome ? (
    <Banner tone={OUTCOME_TONES[outcome]} message={t(`billing.outcomes.${outcome}`)} />
  ) : null;
}
