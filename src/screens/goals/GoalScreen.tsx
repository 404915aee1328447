import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {ListScreen} from '../../components/ListScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {showToast} from '../../components/showToast';
import {useConfirm} from '../../components/useConfirm';
import {canAddChild, findVisibleParent, listDescendantRows} from '../../domain/goalTree';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useDeleteGoal} from '../../hooks/goals/useDeleteGoal';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {GoalActions} from './GoalActions';
import {GoalCard} from './GoalCard';
import {GoalHeading} from './GoalHeading';
import {GoalProgress} from './GoalProgress';
import {MissingGoalScreen} from './MissingGoalScreen';
import {useProgressSheet} from './useProgressSheet';

export function GoalScreen({route}: StaticScreenProps<{goalId: string}>): ReactElement {
  const {goalId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {level} = useProfile();
  const today = useToday();
  const tree = useGoalTree();
  const rows = useMemo(
    () => listDescendantRows(tree, goalId, level, today),
    [tree, goalId, level, today],
  );
  const {runIfEntitled} = useFeatureGate('goals');
  const {openProgressSheet, progressSheet} = useProgressSheet(tree);
  const deleteGoal = useDeleteGoal();
  const goal = tree.get(goalId);
  if (!goal) {
    return <MissingGoalScreen />;
  }
  const parent = findVisibleParent(tree, goal, level);
  const acceptsChildren = canAddChild(goal, today);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.detail.deleteTitle'),
      message: t(rows.length > 0 ? 'goals.detail.deleteParent' : 'goals.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteGoal(goalId))) {
      navigation.goBack();
      showToast({message: t('goals.detail.deleted')});
    }
  }

  const headerButtons = (
    <View className="flex-row gap-2">
      <IconButton
        icon="edit"
        variant="outline"
        label={t('goals.editor.editTitle')}
        onPress={() => runIfEntitled(() => navigation.navigate('GoalEditor', {goalId}))}
      />
      <IconButton
        icon="trash"
        variant="outline"
        label={t('goals.detail.delete')}
        onPress={confirmDelete}
      />
    </View>
  );
  const addChildButton = (
    <IconButton
      icon="plus"
      variant="outline"
      label={t('goals.detail.addChild')}
      onPress={() => runIfEntitled(() => navigation.navigate('GoalEditor', {parentGoalId: goalId}))}
    />
  );

  return (
    <ListScreen
      glow="turquoise"
      header={<ScreenHeader title={t('goals.detail.title')} trailing={headerButtons} />}
      overlay={progressSheet}
      data={rows}
      keyExtractor={row => row.goal.id}
      renderItem={({item}) => <GoalCard {...item} onUpdateProgress={openProgressSheet} />}
      ListHeaderComponent={
        <View className="gap-3">
          <ReadOnlyBanner feature="goals" />
          <Card isHighlighted>
            <GoalHeading goal={goal} />
            <GoalProgress goal={goal} isLarge />
            {goal.status !== 'dropped' && (
              <Button label={t('goals.update.title')} onPress={() => openProgressSheet(goalId)} />
            )}
          </Card>
          <GoalActions goal={goal} />
          {parent && (
            <Card spacing="rows">
              <ListRow
                icon="hierarchy"
                title={t('goals.fields.parent')}
                subtitle={parent.title}
                onPress={() => navigation.dispatch(StackActions.push('Goal', {goalId: parent.id}))}
              />
            </Card>
          )}
          {(rows.length > 0 || acceptsChildren) && (
            <SectionHeading
              title={t('goals.detail.children')}
              trailing={acceptsChildren && addChildButton}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        acceptsChildren ? (
          <Card>
            <EmptyState
              isCompact
              illustration="goals"
              message={t('goals.detail.noChildren')}
              action={{
                label: t('goals.breakdown.title'),
                icon: 'hierarchy',
                onPress: () => runIfEntitled(() => navigation.navigate('GoalBreakdown', {goalId})),
              }}
            />
          </Card>
        ) : null
      }
    />
  );
}
