import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '../../components/Field';
import {OptionCard} from '../../components/OptionCard';
import {listAvailableLevels} from '../../domain/levels';
import type {Level} from '../../models/account';

const LEVEL_ICONS = {
  rookie: {icon: 'child', iconColor: 'yellow'},
  varsity: {icon: 'badge', iconColor: 'mental'},
  elite: {icon: 'trophy', iconColor: 'lavender'},
  pro: {icon: 'crown', iconColor: 'lime'},
} as const;

interface LevelFieldProps {
  value: Level | null;
  onChange: (level: Level) => void;
  isUnder13: boolean;
  error?: string;
}

export function LevelField({value, onChange, isUnder13, error}: LevelFieldProps): ReactElement {
  const {t} = useTranslation();
  const label = t('onboarding.level.label');
  return (
    <Field label={label} isLabelHidden error={error}>
      <View role="radiogroup" aria-label={label} className="gap-3">
        {listAvailableLevels(isUnder13).map(level => (
          <OptionCard
            key={level}
            {...LEVEL_ICONS[level]}
            title={t(`common.levels.${level}`)}
            description={t(`onboarding.level.descriptions.${level}`)}
            isSelected={level === value}
            onPress={() => onChange(level)}
          />
        ))}
      </View>
    </Field>
  );
}
