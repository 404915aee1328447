import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionHeading} from '../../components/SectionHeading';
import {ALL_WEEKDAYS} from '../../domain/calendar';
import type {RoutineSlot} from '../../domain/routines';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useSaveRoutineItem} from '../../hooks/routines/useSaveRoutineItem';
import {SuggestionList} from '../habits/SuggestionList';

interface RoutineSuggestionsProps {
  slot: RoutineSlot;
  addedTitles: string[];
}

export function RoutineSuggestions({
  slot,
  addedTitles,
}: RoutineSuggestionsProps): ReactElement | null {
  const {t} = useTranslation();
  const {level} = useProfile();
  const {runIfEntitled} = useFeatureGate('routines');
  const saveItem = useSaveRoutineItem();

  const suggestions = t(`routines.suggestions.${level}.${slot}`, {returnObjects: true})
    .filter(title => !addedTitles.includes(title))
    .map(title => ({
      name: title,
      onAdd: (id: string) =>
        runIfEntitled(() => saveItem({title, slot, weekdays: [...ALL_WEEKDAYS]}, id)),
    }));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title={t('routines.suggestionsTitle', {level: t(`common.levels.${level}`)})}
      />
      <SuggestionList suggestions={suggestions} />
    </>
  );
}
