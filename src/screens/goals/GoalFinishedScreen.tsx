import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Confetti} from '../../components/Confetti';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {countDaysBetween} from '../../domain/calendar';
import {useToday} from '../../hooks/clock/useClock';
import {useRecord} from '../../hooks/records/useRecords';
import {useServices} from '../../hooks/session/useServices';
import {MissingGoalScreen} from './MissingGoalScreen';
import {describeProgress} from './paceText';

export function GoalFinishedScreen({route}: StaticScreenProps<{goalId: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const today = useToday();
  const goal = useRecord('goals', route.params.goalId);
  useEffect(() => haptics.playSuccess(), [haptics]);
  if (!goal) {
    return <MissingGoalScreen />;
  }
  const spareDayCount = countDaysBetween(today, goal.dueDate);

  return (
    <Screen
      glow="lime"
      isCentered
      overlay={<Confetti />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <View className="items-center gap-1 pb-3">
        <BrandMark size={200}>
          <IconTile icon="trophy" color="yellow" size={84} />
        </BrandMark>
        <AppText variant="title" isHeading className="mt-4 text-center">
          {t('goals.finished.title')}
        </AppText>
        <AppText variant="reading" tone="secondary" className="text-center">
          {spareDayCount > 0
            ? t('goals.finished.early', {count: spareDayCount})
            : t('goals.finished.message')}
        </AppText>
      </View>
      <Card spacing="rows">
        <ListRow
          icon={goal.area}
          iconColor={goal.area}
          title={goal.title}
          subtitle={describeProgress(goal)}
        />
      </Card>
    </Screen>
  );
}
