import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {Skeleton} from '../../components/Skeleton';
import {canLinkAdults} from '../../domain/levels';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useLinks} from '../../hooks/links/useLinks';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import type {Link} from '../../models/links';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {InviteSection} from './InviteSection';
import {LinkedAdults} from './LinkedAdults';
import {MembershipList} from './MembershipList';

/** Explains why this athlete has to start with a parent, if they do. */
function ParentFirstBanner({links}: {links: Link[]}): ReactElement | null {
  const {t} = useTranslation();
  const {uploadsPaused} = useAccount();
  const {level} = useProfile();
  const hasParent = links.some(link => link.adultRole === 'parent');
  if (uploadsPaused) {
    const message = t(hasParent ? 'connections.awaitingConsent' : 'connections.under13');
    return <Banner icon="shield" message={message} />;
  }
  return level === 'rookie' && !hasParent ? (
    <Banner icon="star" message={t('connections.rookie')} />
  ) : null;
}

function LinkSections(): ReactElement {
  const query = useLinks();
  const links = query.data;
  if (!links) {
    return (
      <QueryPlaceholder query={query}>
        <Skeleton height={250} />
        <Skeleton height={90} />
      </QueryPlaceholder>
    );
  }
  return (
    <>
      <OfflineBanner query={query} />
      <ParentFirstBanner links={links} />
      <InviteSection hasLinks={links.length > 0} />
      {links.length > 0 && <LinkedAdults links={links} />}
      <MembershipList />
    </>
  );
}

export function ConnectionsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canLink = canLinkAdults(useProfile().level);
  return (
    <Screen header={<ScreenHeader title={t('connections.title')} />} {...usePullToRefresh()}>
      {canLink ? (
        <LinkSections />
      ) : (
        <EmptyState
          illustration="lock"
          title={t('connections.pro.title')}
          message={t('connections.pro.message')}
          action={{
            label: t('connections.pro.action'),
            onPress: () => navigation.navigate('LevelSettings'),
          }}
        />
      )}
      {canLink && <SectionHeading title={t('connections.moreHeading')} />}
      <Card spacing="rows">
        <ListRow
          icon="note"
          iconColor="yellow"
          title={t('notes.title')}
          subtitle={t('connections.notesDetail')}
          onPress={() => navigation.navigate('Notes')}
        />
        {canLink && (
          <ListRow
            icon="eye"
            iconColor="lavender"
            title={t('connections.sharing.title')}
            subtitle={t('connections.sharing.detail')}
            onPress={() => navigation.navigate('WhatTheySee')}
          />
        )}
      </Card>
    </Screen>
  );
}
