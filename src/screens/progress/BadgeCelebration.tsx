import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BadgeArtwork} from '../../components/BadgeArtwork';
import {Button} from '../../components/Button';
import {Confetti} from '../../components/Confetti';
import {Pill} from '../../components/Pill';
import {Sheet} from '../../components/Sheet';
import {type BadgeKindParts, CHECK_IN_SUBJECT} from '../../domain/badges';
import {useBadgeAwards, useNextBadge, useUncelebratedBadges} from '../../hooks/progress/useBadges';
import {useRecord} from '../../hooks/records/useRecords';
import {useServices} from '../../hooks/session/useServices';
import {describeNextBadge} from './describeNextBadge';

/** Lets the tick show first, and lets a saved check-in open its own completion screen. */
const OPEN_DELAY_MS = 500;

interface CelebrationSheetProps extends BadgeKindParts {
  onClose: () => void;
}

function CelebrationSheet({subject, threshold, onClose}: CelebrationSheetProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const habit = useRecord('routineItems', subject);
  const nextBadge = useNextBadge(subject);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsOpen(true);
      haptics.playSuccess();
    }, OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [haptics]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('progress.badges.celebration.title')}>
      <View className="items-center gap-1 pb-2">
        <View className="items-center self-stretch py-5">
          <Confetti />
          <BadgeArtwork
            threshold={threshold}
            variant={subject === CHECK_IN_SUBJECT ? 'checkIn' : 'habit'}
            size={168}
          />
        </View>
        <AppText variant="title">{t('common.streak', {count: threshold})}</AppText>
        <AppText variant="heading" tone="accent" className="text-center">
          {habit?.title ?? t('progress.parts.checkIn')}
        </AppText>
        <AppText variant="reading" tone="secondary" className="text-center">
          {t(`progress.badges.celebration.${threshold}`)}
        </AppText>
        <Pill label={describeNextBadge(t, nextBadge)} icon="badge" className="mt-2" />
      </View>
      <Button label={t('progress.badges.celebration.action')} onPress={onClose} />
    </Sheet>
  );
}

/** Awards badges, and celebrates each new one once no other screen covers the tabs. */
export function BadgeCelebration(): ReactElement | null {
  useBadgeAwards();
  const isFocused = useIsFocused();
  const {badges, markCelebrated} = useUncelebratedBadges();
  const badge = badges[badges.length - 1];
  if (!isFocused || !badge) {
    return null;
  }
  return (
    <CelebrationSheet
      key={badge.subject}
      {...badge}
      onClose={() => markCelebrated(badge.subject)}
    />
  );
}
