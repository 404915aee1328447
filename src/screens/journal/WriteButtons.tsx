import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {useHasJournalDraft} from '../../hooks/journal/useJournalDraft';
import type {JournalEntry} from '../../models/records';
import {useScaledWidth} from '../../theme/useScaledWidth';
import {useOpenEditor} from './useOpenEditor';

/** The scaled width below which the buttons fit on one line only without their icons. */
const MIN_ICON_WIDTH = 390;

function WriteButton({type}: {type: JournalEntry['type']}): ReactElement {
  const {t} = useTranslation();
  const openEditor = useOpenEditor();
  const hasDraft = useHasJournalDraft(type);
  const hasIcon = useScaledWidth() >= MIN_ICON_WIDTH && !hasDraft;
  const typeName = t(`journal.types.${type}`);
  return (
    <Button
      isCompact
      variant={type === 'download' ? 'primary' : 'secondary'}
      icon={hasIcon ? 'plus' : undefined}
      className="grow"
      label={hasDraft ? t('journal.draftOf', {typeName}) : typeName}
      aria-label={t(hasDraft ? 'journal.continueDraft' : 'journal.write', {typeName})}
      onPress={() => openEditor(type)}
    />
  );
}

export function WriteButtons(): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <WriteButton type="gratitude" />
      <WriteButton type="download" />
    </View>
  );
}
