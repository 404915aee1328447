import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {applyOpacity} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';
import {HEAT_LEVELS} from './HeatMapDay';

function LegendEntry({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers, because each day's label says the same. */
export function HeatMapLegend(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View aria-hidden className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        {HEAT_LEVELS.map(({minScore, opacity}, index) => {
          const nextLevel = HEAT_LEVELS[index + 1];
          return (
            <LegendEntry
              key={minScore}
              label={nextLevel ? `${minScore}–${nextLevel.minScore - 1}` : `${minScore}+`}>
              <View
                className="h-3.5 w-3.5 rounded"
                style={{backgroundColor: applyOpacity(colors.score, opacity)}}
              />
            </LegendEntry>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
        <LegendEntry label={t('common.trend.missedLegend')}>
          <View className="h-3.5 w-3.5 rounded border-[1.5px] border-error" />
        </LegendEntry>
        <LegendEntry label={t('common.trend.awayLegend')}>
          <Icon name="away" size={14} color="accent" isFilled />
        </LegendEntry>
        <LegendEntry label={t('progress.calendar.statusLegend')}>
          <View className="h-1.5 w-1.5 rounded-full bg-text" />
        </LegendEntry>
      </View>
    </View>
  );
}
