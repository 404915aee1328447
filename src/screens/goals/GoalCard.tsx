import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {getGoalStatus} from '../../domain/goalProgress';
import type {GoalRecord} from '../../domain/goalTree';
import {useToday} from '../../hooks/clock/useClock';
import {GoalHeading} from './GoalHeading';
import {GoalProgress} from './GoalProgress';
import {describeSchedule} from './paceText';

interface GoalCardProps {
  goal: GoalRecord;
  /** The number of goals that it is nested in, each drawn as a line at its side. */
  depth?: number;
  /** Replaces the horizon and due date above the title. */
  caption?: string;
  onUpdateProgress: (goalId: string) => void;
}

/** Opens the goal when pressed. An active year goal is drawn as a hero. */
export function GoalCard({
  goal,
  depth = 0,
  caption,
  onUpdateProgress,
}: GoalCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isActive = getGoalStatus(goal) === 'active';
  const isHero = isActive && goal.horizon === 'year';

  return (
    <View className="flex-row">
      {Array.from({length: depth}, (_item, index) => (
        <View key={index} className="-mt-3 ml-1 mr-1.5 w-0.5 bg-divider" />
      ))}
      <Card aria-label={goal.title} isHighlighted={isHero} spacing="none" className="flex-1">
        <Pressable
          role="button"
          onPress={() => navigation.dispatch(StackActions.push('Goal', {goalId: goal.id}))}
          className="gap-3 p-4 active:opacity-70">
          {isHero ? (
            <GoalHeading goal={goal} isInList />
          ) : (
            <View
              className="min-h-11 flex-row items-start gap-3"
              style={{paddingRight: isActive ? 48 : 0}}>
              {depth === 0 && <IconTile icon={goal.area} color={goal.area} />}
              <View className="flex-1">
                <AppText variant="caption" tone="secondary">
                  {caption ?? describeSchedule(goal, today)}
                </AppText>
                <AppText variant="heading">{goal.title}</AppText>
              </View>
            </View>
          )}
          <GoalProgress goal={goal} isLarge={isHero} />
        </Pressable>
        {isActive && (
          <IconButton
            icon="plus"
            variant={isHero ? 'primary' : 'tonal'}
            label={t('goals.update.open', {title: goal.title})}
            onPress={() => onUpdateProgress(goal.id)}
            className="absolute right-4 top-4"
          />
        )}
      </Card>
    </View>
  );
}
