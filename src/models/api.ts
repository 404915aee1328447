import type {components} from './api.generated';

/** The server's request and response models, generated from contracts/openapi.json. */
export type Schemas = components['schemas'];
