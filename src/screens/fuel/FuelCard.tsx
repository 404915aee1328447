import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type FuelField, getFuelLog} from '../../domain/fuel';
import {FUEL_FIELDS, FUEL_TARGETS} from '../../domain/score';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useLogFuel} from '../../hooks/fuel/useLogFuel';
import {useRecords} from '../../hooks/records/useRecords';
import type {LocalDate} from '../../models/calendar';
import type {FuelLog} from '../../models/records';
import {FoldingCard} from '../habits/FoldingCard';
import {FuelTile} from './FuelTile';
import {SleepSheet} from './SleepSheet';

/** The fuel of `date`, today by default. */
export function FuelCard({date}: {date?: LocalDate}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {runIfEntitled} = useFeatureGate('fuel');
  const log = useRecords(records => getFuelLog(records, date ?? today));
  const logFuel = useLogFuel();
  const [editedLog, setEditedLog] = useState<FuelLog | null>(null);

  const targetCount = FUEL_FIELDS.length;
  const metCount = FUEL_FIELDS.filter(field => log[field] >= FUEL_TARGETS[field]).length;

  function runQuickAction(field: FuelField): void {
    if (field === 'sleepHours') {
      setEditedLog(log);
    } else {
      void logFuel(log.date, field, amount => amount + 1);
    }
  }

  return (
    <>
      <FoldingCard
        title={t('fuel.title')}
        summary={t('fuel.summary', {metCount, targetCount})}
        icon="water"
        iconColor="sky"
        isFinished={metCount === targetCount}
        editLabel={t('fuel.edit')}
        onEdit={() => navigation.navigate('Fuel', {date})}>
        <View className="flex-row">
          {FUEL_FIELDS.map(field => (
            <FuelTile
              key={field}
              field={field}
              amount={log[field]}
              onPress={() => runIfEntitled(() => runQuickAction(field))}
            />
          ))}
        </View>
      </FoldingCard>
      {editedLog && <SleepSheet log={editedLog} onClose={() => setEditedLog(null)} />}
    </>
  );
}
