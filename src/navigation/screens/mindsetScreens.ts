import {JournalEditorScreen} from '../../screens/journal/JournalEditorScreen';
import {JournalEntryScreen} from '../../screens/journal/JournalEntryScreen';
import {JournalScreen} from '../../screens/journal/JournalScreen';
import {RecoveryCodeScreen} from '../../screens/journal/RecoveryCodeScreen';
import {UnlockJournalScreen} from '../../screens/journal/UnlockJournalScreen';
import {BreathingScreen} from '../../screens/mindset/BreathingScreen';
import {GuidedSessionScreen} from '../../screens/mindset/GuidedSessionScreen';
import {SupportScreen} from '../../screens/mindset/SupportScreen';

export const mindsetScreens = {
  Breathing: BreathingScreen,
  GuidedSession: GuidedSessionScreen,
  Support: SupportScreen,
  Journal: JournalScreen,
  JournalEntry: JournalEntryScreen,
  JournalEditor: JournalEditorScreen,
  RecoveryCode: RecoveryCodeScreen,
  UnlockJournal: UnlockJournalScreen,
};
