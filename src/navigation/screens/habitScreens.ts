import {FuelScreen} from '../../screens/fuel/FuelScreen';
import {RoutineItemScreen} from '../../screens/routines/RoutineItemScreen';
import {RoutinesScreen} from '../../screens/routines/RoutinesScreen';
import {TrainingItemScreen} from '../../screens/training/TrainingItemScreen';
import {TrainingScreen} from '../../screens/training/TrainingScreen';

export const habitScreens = {
  Routines: RoutinesScreen,
  RoutineItem: RoutineItemScreen,
  Training: TrainingScreen,
  TrainingItem: TrainingItemScreen,
  Fuel: FuelScreen,
};
