import {JournalScreen} from '../../screens/journal/JournalScreen';
import {RecoveryCodeScreen} from '../../screens/journal/RecoveryCodeScreen';

export const mindsetScreens = {Journal: JournalScreen, RecoveryCode: RecoveryCodeScreen};
