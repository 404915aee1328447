import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {isManagedChild, useFamily} from '../../hooks/families/useFamily';
import type {ManagedChild} from '../../models/families';
import {hasErrorCode} from '../../services/api/client';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';

interface ManagedChildGuardProps {
  athleteId: string;
  renderScreen: (child: ManagedChild) => ReactElement;
}

/** Renders a screen about a child's account only while this parent manages it. */
export function ManagedChildGuard({athleteId, renderScreen}: ManagedChildGuardProps): ReactElement {
  const {t} = useTranslation();
  const query = useFamily(athleteId);
  const isUnlinked = hasErrorCode(query.error, 'not_found');
  if (!isUnlinked && query.data && isManagedChild(query.data)) {
    return renderScreen(query.data);
  }
  return (
    <Screen glow="blue" header={<ScreenHeader />}>
      {isUnlinked || query.data ? (
        <EmptyState
          illustration="people"
          title={t('families.account.endedTitle')}
          message={t('families.account.endedMessage')}
        />
      ) : (
        <QueryPlaceholder query={query}>
          <Skeleton height={140} />
          <Skeleton height={200} />
        </QueryPlaceholder>
      )}
    </Screen>
  );
}
