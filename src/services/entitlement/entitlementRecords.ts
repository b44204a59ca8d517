import * as v from 'valibot';
import type { Schemas } from '../api/types';
import type { RecordFormat } from '../storage/recordFormat';

export type Entitlement = Schemas['Entitlement'];

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  status: null,
  grantedBy: null,
  expiresAt: null,
};

export const ENTITLEMENT_KEY = 'entitlement';
export const ENTITLEMENT_FORMAT: RecordFormat<Entitlement> = {
  version: 1,
  schema: v.object({
    isPro: v.boolean(),
    status: v.nullable(v.picklist(['active', 'grace', 'expired'])),
    grantedBy: v.nullable(v.picklist(['googlePlay', 'appStore', 'operator'])),
    expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  }),
};
