import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {HomeHeader} from '../../components/HomeHeader';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {JournalCard} from '../journal/JournalCard';
import {RecoveryOffer} from '../journal/RecoveryOffer';
import {BreathingHero} from './BreathingHero';
import {GuidedSessions} from './GuidedSessions';

export function MindsetScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshProps = usePullToRefresh();
  return (
    <Screen glow="purple" {...refreshProps}>
      <HomeHeader eyebrow={t('mindset.eyebrow')} title={t('mindset.title')} />
      <ReadOnlyBanner feature="mindset" />
      <BreathingHero />
      <JournalCard />
      <RecoveryOffer />
      <GuidedSessions />
      <Card spacing="rows">
        <ListRow
          icon="heart"
          iconColor="rose"
          title={t('mindset.support.title')}
          subtitle={t('mindset.support.rowSubtitle')}
          onPress={() => navigation.navigate('Support')}
        />
      </Card>
    </Screen>
  );
}
