import type { components } from './schema.generated';

/** The API's schemas by name: `Schemas['Form']`. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
