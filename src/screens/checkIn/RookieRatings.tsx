import {clsx} from 'clsx';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {LiveRegion} from '../../components/LiveRegion';
import {WizardProgress} from '../../components/WizardProgress';
import {type CheckInDraft, listUnratedAreas, type Rating, RATINGS} from '../../domain/checkIn';
import {type Area, AREAS} from '../../models/records';
import {RatingFace} from './RatingFace';

interface FaceButtonProps {
  rating: Rating;
  caption: string;
  label: string;
  /** Makes the button a radio button. */
  isChecked?: boolean;
  onPress: () => void;
}

function FaceButton({rating, caption, label, isChecked, onPress}: FaceButtonProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center gap-1 rounded-2xl border-2 py-2 active:opacity-60',
        isChecked ? 'border-accent' : 'border-transparent',
      )}>
      <RatingFace rating={rating} size={44} />
      <AppText variant="caption" maxFontSizeMultiplier={1.1} className="-mx-1">
        {caption}
      </AppText>
    </Pressable>
  );
}

interface RookieRatingsProps {
  draft: CheckInDraft;
  onRate: (area: Area, rating: Rating) => void;
}

/** Asks about one area at a time, and moves on with each face. It ends with a review of all five. */
export function RookieRatings({draft, onRate}: RookieRatingsProps): ReactElement {
  const {t} = useTranslation();
  const [reopenedArea, setReopenedArea] = useState<Area | null>(null);
  const area = reopenedArea ?? listUnratedAreas(draft)[0];

  function renderReviewButton(ratedArea: Area): ReactElement | undefined {
    const rating = draft.ratings[ratedArea];
    const areaName = t(`common.rookieAreas.${ratedArea}`);
    return (
      rating && (
        <FaceButton
          key={ratedArea}
          rating={rating}
          caption={areaName}
          label={t('checkIn.rookie.change', {area: areaName, word: t(`checkIn.ratings.${rating}`)})}
          onPress={() => setReopenedArea(ratedArea)}
        />
      )
    );
  }

  function renderRatingButton(currentArea: Area, rating: Rating): ReactElement {
    const word = t(`checkIn.ratings.${rating}`);
    return (
      <FaceButton
        key={rating}
        rating={rating}
        caption={word}
        label={t('checkIn.rookie.rating', {area: t(`common.rookieAreas.${currentArea}`), word})}
        isChecked={draft.ratings[currentArea] === rating}
        onPress={() => {
          onRate(currentArea, rating);
          setReopenedArea(null);
        }}
      />
    );
  }

  const stepIndex = area ? AREAS.indexOf(area) : AREAS.length - 1;
  const previousArea = area && AREAS[stepIndex - 1];
  const title = area ? t(`common.rookieAreas.${area}`) : t('checkIn.rookie.reviewTitle');
  return (
    <>
      <WizardProgress step={stepIndex + 1} stepCount={AREAS.length} />
      <LiveRegion className="items-center pt-2">
        <IconTile icon={area ?? 'trophy'} color={area ?? 'yellow'} size={64} />
        <AppText variant="title" isHeading className="mt-2">
          {title}
        </AppText>
        <AppText variant="reading" tone="secondary" className="min-h-12 text-center">
          {t(`checkIn.rookie.questions.${area ?? 'review'}`)}
        </AppText>
        {previousArea && (
          <IconButton
            icon="chevronLeft"
            variant="tonal"
            label={t('checkIn.rookie.previous', {area: t(`common.rookieAreas.${previousArea}`)})}
            onPress={() => setReopenedArea(previousArea)}
            className="absolute left-0 top-4"
          />
        )}
      </LiveRegion>
      <View role={area ? 'radiogroup' : 'group'} aria-label={title} className="-mx-2 flex-row">
        {area
          ? RATINGS.map(rating => renderRatingButton(area, rating))
          : AREAS.map(renderReviewButton)}
      </View>
    </>
  );
}
