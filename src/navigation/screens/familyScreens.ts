import {AddChildScreen} from '../../screens/families/AddChildScreen';
import {ConsentScreen} from '../../screens/families/ConsentScreen';

export const familyScreens = {AddChild: AddChildScreen, Consent: ConsentScreen};
