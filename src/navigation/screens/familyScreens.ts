import {AddChildScreen} from '../../screens/families/AddChildScreen';

export const familyScreens = {AddChild: AddChildScreen};
