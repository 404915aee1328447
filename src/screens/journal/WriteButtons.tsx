import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useHasJournalDraft} from '../../hooks/journal/useJournalDraft';
import type {JournalEntry} from '../../models/records';
import {useOpenEditor} from './useOpenEditor';

function WriteButton({type}: {type: JournalEntry['type']}): ReactElement {
  const {t} = useTranslation();
  const openEditor = useOpenEditor();
  const hasDraft = useHasJournalDraft(type);
  const typeName = t(`journal.types.${type}`);
  return (
    <Button
      isCompact
      variant={type === 'download' ? 'primary' : 'secondary'}
      icon={hasDraft ? 'edit' : 'plus'}
      label={hasDraft ? t('journal.draftOf', {typeName}) : typeName}
      aria-label={t(hasDraft ? 'journal.continueDraft' : 'journal.write', {typeName})}
      onPress={() => openEditor(type)}
    />
  );
}

export function WriteButtons(): ReactElement {
  return (
    <ButtonRow>
      <WriteButton type="gratitude" />
      <WriteButton type="download" />
    </ButtonRow>
  );
}
