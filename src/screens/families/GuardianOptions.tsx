import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/showToast';
import {useConfirm} from '../../components/useConfirm';
import {useDeleteChild} from '../../hooks/families/useGuardianActions';
import type {ManagedChild} from '../../models/families';

/** The three ways in which a child stops depending on this parent to sign in. */
export function GuardianOptions({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {athleteId, displayName: name, account} = child;
  const deletion = useDeleteChild(athleteId, () => {
    navigation.dispatch(StackActions.popTo('Roster'));
    showToast({message: t('families.deletion.done', {name})});
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('families.deletion.confirmTitle', {name}),
      message: t('families.deletion.confirmMessage'),
      confirmLabel: t('families.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Card spacing="rows">
      <ListRow
        icon="people"
        iconColor="lavender"
        title={t('families.handOver.title')}
        subtitle={t('families.handOver.detail')}
        onPress={() => navigation.navigate('HandOverChild', {athleteId})}
      />
      <ListRow
        icon="mail"
        iconColor="future"
        title={account.email ?? t('families.email.title')}
        subtitle={t(account.email ? 'families.email.addedDetail' : 'families.email.detail')}
        onPress={
          account.email ? undefined : () => navigation.navigate('ChildEmail', {athleteId, name})
        }
      />
      <ListRow
        icon="trash"
        iconColor="emotional"
        title={t(deletion.isPending ? 'families.deletion.pending' : 'families.deletion.title')}
        subtitle={t('families.deletion.detail')}
        isDestructive
        onPress={deletion.isPending ? undefined : () => void confirmDeletion()}
      />
    </Card>
  );
}
