import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Banner} from '../../components/Banner';
import {HomeHeader} from '../../components/HomeHeader';
import {IconButton} from '../../components/IconButton';
import {useAccount} from '../../hooks/account/useAccount';
import {useToday} from '../../hooks/clock/useClock';
import {useNotices} from '../../hooks/links/useNotices';
import {useRoster} from '../../hooks/roster/useRoster';
import {NotificationsOffBanner} from '../reminders/NotificationsOffBanner';
import {OfflineBanner} from '../shared/OfflineBanner';
import {JoinRequestBanners} from '../teams/JoinRequestBanners';

/** The title of the adult's home and the banners under it. */
export function RosterHeader({onEnterCode}: {onEnterCode: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {displayName} = useAccount();
  const roster = useRoster();
  const {notices, dismissNotice} = useNotices();
  return (
    <>
      <HomeHeader
        title={t(roster.data?.length === 1 ? 'roster.singleTitle' : 'roster.title')}
        date={useToday()}
        trailing={
          <>
            <IconButton
              icon="userAdd"
              variant="outline"
              label={t('roster.code.title')}
              onPress={onEnterCode}
            />
            <Avatar
              name={displayName}
              label={t('roster.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <OfflineBanner query={roster} />
      <NotificationsOffBanner isDismissible />
      {notices.map(({id, personName}) => (
        <Banner
          key={id}
          tone="warning"
          icon="userRemove"
          message={
            personName
              ? t('roster.notice.linkRemoved', {name: personName})
              : t('roster.notice.accountDeleted')
          }
          onDismiss={() => dismissNotice(id)}
        />
      ))}
      <JoinRequestBanners />
    </>
  );
}
