import {JournalEditorScreen} from '../../screens/journal/JournalEditorScreen';
import {JournalEntryScreen} from '../../screens/journal/JournalEntryScreen';
import {JournalScreen} from '../../screens/journal/JournalScreen';
import {RecoveryCodeScreen} from '../../screens/journal/RecoveryCodeScreen';
import {UnlockJournalScreen} from '../../screens/journal/UnlockJournalScreen';

export const mindsetScreens = {
  Journal: JournalScreen,
  JournalEntry: JournalEntryScreen,
  JournalEditor: JournalEditorScreen,
  RecoveryCode: RecoveryCodeScreen,
  UnlockJournal: UnlockJournalScreen,
};
