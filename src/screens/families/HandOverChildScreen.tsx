import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {StepHeading} from '../../components/StepHeading';
import {useConfirm} from '../../components/useConfirm';
import {useHandOverChild} from '../../hooks/families/useGuardianActions';
import type {ManagedChild, OtherAdult} from '../../models/families';
import {OfflineBanner} from '../shared/OfflineBanner';
import {ChildInvite} from './ChildInvite';
import {ManagedChildGuard} from './ManagedChildGuard';

function ParentChoice({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const name = child.displayName;
  const parents = child.adults.filter(adult => adult.role === 'parent');
  const handOver = useHandOverChild(child.athleteId, parent => {
    if (navigation.isFocused()) {
      // The screen underneath also managed the account.
      navigation.dispatch(StackActions.pop(2));
    }
    const message = t('families.handOver.done', {name, parent: parent.displayName});
    showToast({message, tone: 'success'});
  });

  async function confirmHandOver(parent: OtherAdult): Promise<void> {
    const isConfirmed = await confirm({
      title: t('families.handOver.confirmTitle', {parent: parent.displayName}),
      message: t('families.handOver.confirmMessage', {name}),
      confirmLabel: t('families.handOver.confirm'),
    });
    if (isConfirmed) {
      handOver.mutate(parent);
    }
  }

  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      <OfflineBanner />
      <StepHeading
        title={t('families.handOver.title')}
        message={t('families.handOver.message', {name})}
      />
      {parents.length > 0 ? (
        <Card spacing="rows">
          {parents.map(parent => (
            <ListRow
              key={parent.linkId}
              leading={<Avatar name={parent.displayName} />}
              title={parent.displayName}
              subtitle={t('common.roles.parent')}
              onPress={handOver.isPending ? undefined : () => void confirmHandOver(parent)}
            />
          ))}
        </Card>
      ) : (
        <>
          <Card>
            <EmptyState
              isCompact
              illustration="parent"
              title={t('families.handOver.emptyTitle')}
              message={t('families.handOver.emptyMessage')}
            />
          </Card>
          <ChildInvite child={child} label={t('families.handOver.invite')} />
        </>
      )}
    </Screen>
  );
}

export function HandOverChildScreen({route}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return (
    <ManagedChildGuard
      athleteId={route.params.athleteId}
      renderScreen={child => <ParentChoice child={child} />}
    />
  );
}
