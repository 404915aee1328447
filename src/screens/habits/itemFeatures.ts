import type {GatedFeature} from '../../domain/access';
import type {ItemType} from '../../domain/items';

export const ITEM_FEATURES: Record<ItemType, GatedFeature> = {
  routineItems: 'routines',
  trainingItems: 'training',
};
