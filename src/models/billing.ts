import type {Schemas} from './api';

export type Entitlement = Schemas['Entitlement'];
export type Plan = Schemas['Plan'];
