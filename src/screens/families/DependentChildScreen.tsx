import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StepHeading} from '../../components/StepHeading';
import type {ManagedChild} from '../../models/families';
import {OfflineBanner} from '../shared/OfflineBanner';
import {GuardianOptions} from './GuardianOptions';
import {ManagedChildGuard} from './ManagedChildGuard';

function DependentChild({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = child.displayName;
  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      <OfflineBanner />
      {child.account.email ? (
        <EmptyState
          illustration="athlete"
          title={t('families.dependent.resolvedTitle', {name})}
          message={t('families.dependent.resolvedMessage')}
          action={{label: t('common.continue'), onPress: navigation.goBack}}
        />
      ) : (
        <>
          <StepHeading
            title={t('families.dependent.title', {name})}
            message={t('families.dependent.message')}
          />
          <GuardianOptions child={child} />
        </>
      )}
    </Screen>
  );
}

/** Opens in place of unlinking, or of deleting the parent's account, for a child with no email. */
export function DependentChildScreen({
  route,
}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return (
    <ManagedChildGuard
      athleteId={route.params.athleteId}
      renderScreen={child => <DependentChild child={child} />}
    />
  );
}
