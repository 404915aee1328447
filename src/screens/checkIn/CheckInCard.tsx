import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {showToast} from '../../components/showToast';
import {
  canSaveDraft,
  convertToDraft,
  EMPTY_DRAFT,
  hasDraftChanges,
  listUnratedAreas,
  type Rating,
} from '../../domain/checkIn';
import {formatDate} from '../../domain/dateFormats';
import {hasSimpleCheckIn} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import {useCheckInDraft} from '../../hooks/checkIn/useCheckInDraft';
import {useSaveCheckIn} from '../../hooks/checkIn/useSaveCheckIn';
import {useToday} from '../../hooks/clock/useClock';
import {useRecord} from '../../hooks/records/useRecords';
import {useServices} from '../../hooks/session/useServices';
import type {LocalDate} from '../../models/calendar';
import {type Area, AREAS} from '../../models/records';
import {useConfirmDiscard} from '../shared/useDiscardGuard';
import {AreaRating} from './AreaRating';
import {CheckInSummary} from './CheckInSummary';
import {RookieRatings} from './RookieRatings';

/** The check-in form of `date`. Once saved it folds to a summary, which reopens it for editing. */
export function CheckInCard({date}: {date: LocalDate}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const isSimple = hasSimpleCheckIn(useProfile().level);
  const isToday = useToday() === date;
  const checkIn = useRecord('checkIns', date);
  const [storedDraft, setDraft] = useCheckInDraft(date);
  const saveCheckIn = useSaveCheckIn();
  const confirmDiscard = useConfirmDiscard();
  const draft = storedDraft ?? EMPTY_DRAFT;

  if (checkIn && !storedDraft) {
    const savedDraft = convertToDraft(checkIn);
    return <CheckInSummary ratings={savedDraft.ratings} onEdit={() => setDraft(savedDraft)} />;
  }

  function rateArea(area: Area, rating: Rating): void {
    haptics.playTap();
    setDraft({...draft, ratings: {...draft.ratings, [area]: rating}});
  }

  async function saveDraft(): Promise<void> {
    if (!(await saveCheckIn(date, draft))) {
      return;
    }
    setDraft(undefined);
    haptics.playSuccess();
    if (checkIn) {
      showToast({message: t('checkIn.updated'), tone: 'success'});
    } else {
      navigation.navigate('CheckInComplete', {date});
    }
  }

  async function cancelEdit(): Promise<void> {
    if (checkIn && (!hasDraftChanges(draft, checkIn) || (await confirmDiscard()))) {
      setDraft(undefined);
    }
  }

  const ratedCount = AREAS.length - listUnratedAreas(draft).length;
  return (
    <Card aria-label={t('checkIn.title')}>
      <CardHeader
        title={t('checkIn.title')}
        subtitle={isToday ? undefined : t('checkIn.forDay', {weekday: formatDate(date, 'weekday')})}
        detail={isSimple ? undefined : t('checkIn.progress', {ratedCount})}
      />
      {isSimple ? (
        <RookieRatings draft={draft} onRate={rateArea} />
      ) : (
        AREAS.map(area => (
          <AreaRating
            key={area}
            area={area}
            rating={draft.ratings[area]}
            note={draft.notes[area]}
            onRate={rating => rateArea(area, rating)}
            onNoteChange={note => setDraft({...draft, notes: {...draft.notes, [area]: note}})}
          />
        ))
      )}
      <ButtonRow>
        {checkIn && <Button variant="secondary" label={t('common.cancel')} onPress={cancelEdit} />}
        <Button
          label={t(checkIn ? 'checkIn.saveChanges' : 'checkIn.save')}
          isDisabled={!canSaveDraft(draft)}
          onPress={saveDraft}
        />
      </ButtonRow>
    </Card>
  );
}
