import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatDate} from '../../domain/dateFormats';
import {getFuelLog} from '../../domain/fuel';
import {FUEL_FIELDS} from '../../domain/score';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useIsDateEditable} from '../../hooks/clock/useIsDateEditable';
import {useLogFuel} from '../../hooks/fuel/useLogFuel';
import {useRecords} from '../../hooks/records/useRecords';
import type {LocalDate} from '../../models/calendar';
import type {FuelLog} from '../../models/records';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {ClosedDayScreen} from '../shared/ClosedDayScreen';
import {FuelMeter} from './FuelMeter';
import {SleepSheet} from './SleepSheet';

/** Edits the fuel of `date`, today by default. */
export function FuelScreen({route}: StaticScreenProps<{date?: LocalDate}>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const date = route.params.date ?? today;
  const isEditable = useIsDateEditable(date);
  const {runIfEntitled} = useFeatureGate('fuel');
  const log = useRecords(records => getFuelLog(records, date));
  const logFuel = useLogFuel();
  const [editedLog, setEditedLog] = useState<FuelLog | null>(null);

  if (!isEditable) {
    return <ClosedDayScreen title={t('fuel.title')} date={date} />;
  }
  const dateText = <AppText tone="secondary">{formatDate(date, 'shortWithWeekday')}</AppText>;

  return (
    <Screen header={<ScreenHeader title={t('fuel.title')} trailing={dateText} />}>
      <ReadOnlyBanner feature="fuel" />
      {FUEL_FIELDS.map(field => (
        <FuelMeter
          key={field}
          field={field}
          amount={log[field]}
          onChangeBy={delta => runIfEntitled(() => logFuel(date, field, amount => amount + delta))}>
          {field === 'sleepHours' && (
            <Button
              variant="secondary"
              isCompact
              label={t('fuel.sleep.enter')}
              onPress={() => runIfEntitled(() => setEditedLog(log))}
            />
          )}
        </FuelMeter>
      ))}
      {editedLog && <SleepSheet log={editedLog} onClose={() => setEditedLog(null)} />}
    </Screen>
  );
}
