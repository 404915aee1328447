import {AddChildScreen} from '../../screens/families/AddChildScreen';
import {ChildAccountScreen} from '../../screens/families/ChildAccountScreen';
import {ChildAgeScreen} from '../../screens/families/ChildAgeScreen';
import {ChildCodeScreen} from '../../screens/families/ChildCodeScreen';
import {ChildEmailScreen} from '../../screens/families/ChildEmailScreen';
import {ConsentScreen} from '../../screens/families/ConsentScreen';
import {DependentChildScreen} from '../../screens/families/DependentChildScreen';
import {HandOverChildScreen} from '../../screens/families/HandOverChildScreen';

export const familyScreens = {
  AddChild: AddChildScreen,
  Consent: ConsentScreen,
  ChildAccount: ChildAccountScreen,
  ChildAge: ChildAgeScreen,
  ChildCode: ChildCodeScreen,
  ChildEmail: ChildEmailScreen,
  DependentChild: DependentChildScreen,
  HandOverChild: HandOverChildScreen,
};
