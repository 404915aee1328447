import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useNoteToTeam} from '../../hooks/notes/useNoteToTeam';
import type {Team} from '../../models/teams';
import {NoteComposer} from '../athleteDetail/NoteComposer';

const OPENERS = ['effort', 'focus', 'proud'] as const;

function TeamNoteForm({team, onSent}: {team: Team; onSent: () => void}): ReactElement {
  const {t} = useTranslation();
  const draft = useNoteToTeam(team.id, ({sentCount, stoppedCount}) => {
    const sent = t('teams.note.sent', {count: sentCount});
    const stopped = t('teams.note.stopped', {count: stoppedCount});
    showToast({message: stoppedCount > 0 ? `${sent} ${stopped}` : sent, tone: 'success'});
    onSent();
  });
  return (
    <>
      <AppText tone="secondary">{t('teams.note.message', {count: team.memberCount})}</AppText>
      <NoteComposer
        label={t('roster.composer.label', {name: team.name})}
        draft={draft}
        openers={OPENERS.map(opener => t(`teams.note.openers.${opener}`))}
        hint={t('teams.note.parentsCanRead')}
        onSend={draft.send}
      />
    </>
  );
}

/** Opens the composer in a sheet. Closing the sheet keeps the draft. */
export function TeamNoteButton({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const {isReadOnly, runIfEntitled} = useFeatureGate('notes');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={isReadOnly ? 'lock' : 'note'}
        label={t('teams.note.action')}
        onPress={() => runIfEntitled(() => setIsOpen(true))}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('teams.note.action')}>
        <TeamNoteForm team={team} onSent={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
