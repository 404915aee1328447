import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import {SectionHeading} from '../../components/SectionHeading';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  getSessionDurationMs,
  listSessionIds,
  SESSION_CATEGORIES,
  type SessionCategory,
  type SessionId,
} from '../../domain/guidedSessions';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useScaledWidth} from '../../theme/useScaledWidth';
import {SESSION_ICONS} from './sessionIcons';

/** The scaled width below which the cards form one column. */
const MIN_GRID_WIDTH = 300;

function SessionCard({id, onPress}: {id: SessionId; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const title = t(`mindset.sessions.${id}.title`);
  const summary = t(`mindset.sessions.${id}.summary`);
  const count = Math.round(getSessionDurationMs(id) / 60_000);
  const length = t('mindset.minutesLong', {count});
  return (
    <Card
      aria-label={t('mindset.guided.cardLabel', {title, length, summary})}
      className={useScaledWidth() < MIN_GRID_WIDTH ? 'w-full' : 'grow basis-[40%]'}
      onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <IconTile {...SESSION_ICONS[id]} />
        <Pill label={t('mindset.minutes', {count})} />
      </View>
      <View className="gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {summary}
        </AppText>
      </View>
    </Card>
  );
}

export function GuidedSessions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('mindset');
  const isRookie = useProfile().level === 'rookie';
  const [category, setCategory] = useState<SessionCategory>(isRookie ? 'simple' : 'game');
  return (
    <>
      <SectionHeading title={t('mindset.guided.title')} />
      <SegmentedControl
        label={t('mindset.guided.filter')}
        options={SESSION_CATEGORIES.map(value => ({
          value,
          label: t(`mindset.guided.categories.${value}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <View className="flex-row flex-wrap gap-3">
        {listSessionIds(category).map(sessionId => (
          <SessionCard
            key={sessionId}
            id={sessionId}
            onPress={() => runIfEntitled(() => navigation.navigate('GuidedSession', {sessionId}))}
          />
        ))}
      </View>
    </>
  );
}
