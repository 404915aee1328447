import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {getAreaNoteError, type Rating, RATINGS} from '../../domain/checkIn';
import {MAX_AREA_NOTE_LENGTH} from '../../domain/limits';
import type {Area} from '../../models/records';
import {applyOpacity} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

interface AreaRatingProps {
  area: Area;
  rating: Rating | undefined;
  note: string | undefined;
  onRate: (rating: Rating) => void;
  onNoteChange: (note: string) => void;
}

/** One area's scale from 1 to 5, which fills up to the rating, and its optional note. */
export function AreaRating({
  area,
  rating,
  note = '',
  onRate,
  onNoteChange,
}: AreaRatingProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [wasNoteOpened, setWasNoteOpened] = useState(false);
  const areaName = t(`common.areas.${area}`);

  function getBackgroundColor(value: Rating): string {
    if (!rating || value > rating) {
      return colors.track;
    }
    return value === rating ? colors[area] : applyOpacity(colors[area], 0.28);
  }

  return (
    <View>
      <View className="-mt-2.5 flex-row items-center gap-2">
        <Icon name={area} size={18} color={area} isFilled />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label">{areaName}</AppText>
          <AppText variant={rating ? 'body' : 'caption'} tone="secondary">
            {rating ? t(`checkIn.ratings.${rating}`) : t(`checkIn.hints.${area}`)}
          </AppText>
        </View>
        <IconButton
          icon="edit"
          color={note ? 'accent' : 'secondary'}
          label={t('checkIn.addNote', {area: areaName})}
          onPress={() => setWasNoteOpened(!wasNoteOpened)}
          className="-ml-3 -mr-3"
        />
      </View>
      <View role="radiogroup" aria-label={areaName} className="flex-row gap-1.5">
        {RATINGS.map(value => (
          <Pressable
            key={value}
            role="radio"
            aria-label={t('checkIn.rating', {area: areaName, rating: value})}
            aria-checked={value === rating}
            onPress={() => onRate(value)}
            style={{backgroundColor: getBackgroundColor(value)}}
            className="min-h-11 flex-1 items-center justify-center rounded-[14px] active:opacity-60">
            <AppText variant="label" tone={value === rating ? 'ink' : 'text'}>
              {value}
            </AppText>
          </Pressable>
        ))}
      </View>
      {(wasNoteOpened || note !== '') && (
        <TextField
          label={t('checkIn.note', {area: areaName})}
          isLabelHidden
          placeholder={t('checkIn.notePlaceholder')}
          multiline
          minLineCount={1}
          autoFocus={wasNoteOpened}
          characterLimit={MAX_AREA_NOTE_LENGTH}
          value={note}
          error={getAreaNoteError(note)}
          onFocus={() => setWasNoteOpened(true)}
          onChangeText={onNoteChange}
          className="mt-2"
        />
      )}
    </View>
  );
}
