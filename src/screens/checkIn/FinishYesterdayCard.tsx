import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {isAwayDate} from '../../domain/away';
import {useEditableYesterday} from '../../hooks/checkIn/useEditableYesterday';
import {useRecords} from '../../hooks/records/useRecords';

interface FinishYesterdayCardProps {
  /** The state of yesterday in which this card shows. `missed` means that a check-in is still due. */
  visibleWhen: 'missed' | 'settled';
}

/** Leads to yesterday until it closes. */
export function FinishYesterdayCard({visibleWhen}: FinishYesterdayCardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const date = useEditableYesterday();
  const state = useRecords(records =>
    date && !records.get('checkIns', date) && !isAwayDate(records, date) ? 'missed' : 'settled',
  );
  if (!date || state !== visibleWhen) {
    return null;
  }
  return (
    <Card spacing="rows" isHighlighted={state === 'missed'}>
      <ListRow
        icon="undo"
        iconColor={state === 'missed' ? 'peach' : 'lavender'}
        title={t(`checkIn.yesterday.${state}.title`)}
        subtitle={t(`checkIn.yesterday.${state}.subtitle`)}
        onPress={() => navigation.navigate('FinishYesterday', {date})}
      />
    </Card>
  );
}
