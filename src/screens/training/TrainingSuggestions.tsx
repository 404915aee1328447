import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ChipGroup} from '../../components/ChipGroup';
import {SectionHeading} from '../../components/SectionHeading';
import {matchSport, SPORTS} from '../../domain/sports';
import {listTrainingSuggestions, type SuggestionGroup} from '../../domain/trainingSuggestions';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useSaveTrainingItem} from '../../hooks/training/useSaveTrainingItem';
import {SuggestionList} from '../habits/SuggestionList';
import {formatAmount} from './formatAmount';

/** Starts on the profile's sport. The other sports stay on offer, since many athletes play two. */
export function TrainingSuggestions({addedNames}: {addedNames: string[]}): ReactElement {
  const {t} = useTranslation();
  const {sport, level} = useProfile();
  const {runIfEntitled} = useFeatureGate('training');
  const saveItem = useSaveTrainingItem();
  const ownGroup = matchSport(sport) ?? 'general';
  const [group, setGroup] = useState<SuggestionGroup>(ownGroup);

  const options = [...new Set<SuggestionGroup>([ownGroup, 'general', ...SPORTS])].map(value => ({
    value,
    label: t(value === 'general' ? 'training.general' : `training.sports.${value}`),
  }));
  const suggestions = listTrainingSuggestions(group, level)
    .filter(draft => !addedNames.includes(draft.name))
    .map(draft => ({
      name: draft.name,
      detail: t('training.dailyTarget', {amount: formatAmount(draft.dailyTarget, draft.unit)}),
      onAdd: (id: string) => runIfEntitled(() => saveItem(draft, id)),
    }));

  return (
    <>
      <SectionHeading title={t('training.suggestionsTitle')} />
      <ChipGroup
        isScrollable
        label={t('training.suggestionGroup')}
        options={options}
        value={group}
        onChange={setGroup}
      />
      {suggestions.length > 0 ? (
        <SuggestionList suggestions={suggestions} />
      ) : (
        <AppText tone="secondary">{t('training.allAdded')}</AppText>
      )}
    </>
  );
}
