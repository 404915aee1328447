import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Chip} from '../../components/Chip';
import {DAY_STATUS_ICONS} from '../../components/DayStatusPill';
import {Divider} from '../../components/Divider';
import {useToday} from '../../hooks/clock/useClock';
import {useDayStatus} from '../../hooks/seasons/useDayStatus';
import {useServices} from '../../hooks/session/useServices';
import {TimeAwayRow} from './TimeAwayRow';

const STATUSES = ['rest', 'game', 'travel', 'sick', 'injured'] as const;

export function DayStatusCard(): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {status, toggleStatus} = useDayStatus(useToday());

  return (
    <Card>
      <CardHeader
        title={status ? t(`seasons.statuses.${status}`) : t('seasons.dayStatus.title')}
        subtitle={status ? t(`seasons.dayStatus.messages.${status}`) : t('seasons.dayStatus.hint')}
      />
      <View className="flex-row flex-wrap gap-2">
        {STATUSES.map(option => (
          <Chip
            key={option}
            label={t(`seasons.dayStatus.options.${option}`)}
            aria-label={t(`seasons.statuses.${option}`)}
            icon={DAY_STATUS_ICONS[option]}
            isSelected={option === status}
            onPress={() => {
              haptics.playTap();
              void toggleStatus(option);
            }}
          />
        ))}
      </View>
      <View className="-mb-2 gap-1">
        <Divider />
        <TimeAwayRow />
      </View>
    </Card>
  );
}
