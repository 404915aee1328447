import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {showToast} from '../../components/showToast';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useNoteToAthlete} from '../../hooks/notes/useNoteToAthlete';
import {useServices} from '../../hooks/session/useServices';
import type {AthleteDetail} from '../../models/reports';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {NoteComposer} from './NoteComposer';

const OPENERS = ['proud', 'noticed', 'thanks', 'believe'] as const;

export function AthleteNoteCard({athlete}: {athlete: AthleteDetail}): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {runIfEntitled} = useFeatureGate('notes');
  const {athleteId, displayName: name, alert, summary} = athlete;
  const draft = useNoteToAthlete(athleteId, () => {
    Keyboard.dismiss();
    haptics.playSuccess();
    showToast({message: t('roster.composer.sent', {name}), tone: 'success'});
  });

  if (athlete.notesStopped) {
    return <Banner icon="forbidden" message={t('roster.composer.stopped')} />;
  }
  const situation = summary.dayStatus ?? (alert && 'alert');
  const openers = situation ? ([situation, ...OPENERS] as const) : OPENERS;
  return (
    <Card>
      <ReadOnlyBanner feature="notes" />
      <NoteComposer
        label={t('roster.composer.label', {name})}
        draft={draft}
        openers={openers.map(opener => t(`roster.openers.${opener}`))}
        hint={athlete.notesVisibleToParents ? t('roster.composer.parentsCanRead') : undefined}
        onSend={() => runIfEntitled(draft.send)}
      />
    </Card>
  );
}
