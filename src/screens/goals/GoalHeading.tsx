import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {useToday} from '../../hooks/clock/useClock';
import type {Goal} from '../../models/records';
import {useAreaNames} from '../shared/useAreaNames';
import {describeSchedule} from './paceText';

interface GoalHeadingProps {
  goal: Goal;
  /** For a card in a list: shortens the "why" and leaves room for the button in the corner. */
  isInList?: boolean;
}

/** The top of a hero card: the goal's area, due date, title and "why". */
export function GoalHeading({goal, isInList = false}: GoalHeadingProps): ReactElement {
  const {t} = useTranslation();
  const areaNames = useAreaNames();
  const today = useToday();
  return (
    <>
      <View className="flex-row items-center gap-3" style={{paddingRight: isInList ? 48 : 0}}>
        <IconTile icon={goal.area} color={goal.area} size={44} />
        <View className="flex-1">
          <AppText variant="label">{areaNames[goal.area]}</AppText>
          <AppText variant="caption" tone="secondary">
            {describeSchedule(goal, today)}
          </AppText>
        </View>
      </View>
      <AppText variant="subtitle">{goal.title}</AppText>
      {goal.why !== '' && (
        <View className="border-l-2 border-accent pl-3">
          <AppText variant="caption" weight="semibold" tone="accent">
            {t('goals.myWhy')}
          </AppText>
          <AppText numberOfLines={isInList ? 4 : undefined}>{goal.why}</AppText>
        </View>
      )}
    </>
  );
}
