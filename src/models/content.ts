import type {Schemas} from './api';

export type DailyContent = Schemas['DailyContent'];
