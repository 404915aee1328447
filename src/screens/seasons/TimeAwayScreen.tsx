import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {Sheet} from '../../components/Sheet';
import {countAwayDays} from '../../domain/away';
import {MAX_AWAY_DAY_COUNT} from '../../domain/limits';
import {useAwayPeriods} from '../../hooks/seasons/useAwayPeriods';
import {AwayPeriodCard} from './AwayPeriodCard';
import {AwayPeriodForm} from './AwayPeriodForm';
import {formatDateRange} from './formatDates';

/** Each is both an icon name and a translation key. */
const EFFECTS = ['streak', 'chart', 'bell', 'people'] as const;

export function TimeAwayScreen(): ReactElement {
  const {t} = useTranslation();
  const {openPeriods, pastPeriods, endPeriod} = useAwayPeriods();
  const [isFormOpen, setIsFormOpen] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('seasons.away.title')} />}
      footer={
        <Button icon="plus" label={t('seasons.away.add')} onPress={() => setIsFormOpen(true)} />
      }>
      {openPeriods.length === 0 && (
        <EmptyState
          illustration="away"
          title={t('seasons.away.empty.title')}
          message={t('seasons.away.empty.message', {count: MAX_AWAY_DAY_COUNT})}
        />
      )}
      {openPeriods.map(period => (
        <AwayPeriodCard key={period.id} period={period} onEnd={() => endPeriod(period)} />
      ))}
      <Card>
        <CardHeader title={t('seasons.away.effects.title')} />
        {EFFECTS.map(effect => (
          <View key={effect} className="flex-row gap-3">
            <Icon name={effect} color="accent" isFilled />
            <AppText className="flex-1">{t(`seasons.away.effects.${effect}`)}</AppText>
          </View>
        ))}
      </Card>
      {pastPeriods.length > 0 && (
        <>
          <SectionHeading title={t('seasons.away.past')} />
          <Card spacing="rows">
            {pastPeriods.map(period => (
              <ListRow
                key={period.id}
                title={formatDateRange(period)}
                value={t('common.dayCount', {count: countAwayDays(period)})}
              />
            ))}
          </Card>
        </>
      )}
      <Sheet isOpen={isFormOpen} onClose={() => setIsFormOpen(false)} title={t('seasons.away.add')}>
        <AwayPeriodForm onSaved={() => setIsFormOpen(false)} />
      </Sheet>
    </Screen>
  );
}
