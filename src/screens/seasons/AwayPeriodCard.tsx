import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {useConfirm} from '../../components/useConfirm';
import {countAwayDays} from '../../domain/away';
import {useToday} from '../../hooks/clock/useClock';
import type {AwayPeriod} from '../../models/records';
import {formatDateRange} from './formatDates';

/** A current period, which can be ended early, or a planned one, which can be cancelled. */
export function AwayPeriodCard({
  period,
  onEnd,
}: {
  period: AwayPeriod;
  onEnd: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isCurrent = period.startDate <= useToday();
  const action = isCurrent ? 'end' : 'cancel';
  const dates = formatDateRange(period);
  const timing = t(isCurrent ? 'seasons.away.current' : 'seasons.away.upcoming');

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`seasons.away.${action}.title`),
      message: t(`seasons.away.${action}.message`, {dates}),
      confirmLabel: t(`seasons.away.${action}.confirm`),
      cancelLabel: t('seasons.away.keep'),
    });
    if (isConfirmed) {
      onEnd();
    }
  }

  return (
    <Card isHighlighted={isCurrent}>
      <CardHeader
        icon={isCurrent ? 'away' : 'calendar'}
        iconColor={isCurrent ? 'lavender' : 'sky'}
        title={dates}
        subtitle={`${timing} · ${t('common.dayCount', {count: countAwayDays(period)})}`}
      />
      <Button
        variant="secondary"
        isCompact
        label={t(`seasons.away.${action}.action`)}
        aria-label={`${t(`seasons.away.${action}.action`)}, ${dates}`}
        onPress={confirmEnd}
      />
    </Card>
  );
}
