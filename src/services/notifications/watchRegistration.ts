import * as v from 'valibot';
import type { Schemas } from '../api/types';
import type { RecordFormat } from '../storage/recordFormat';

export type WatchRegistration = Schemas['WatchRegistration'];

const RENEWAL_WINDOW_MS = 24 * 3_600_000;

export const REGISTRATIONS_KEY = 'watchRegistrations';
export const REGISTRATIONS_FORMAT: RecordFormat<WatchRegistration[]> = {
  version: 1,
  schema: v.array(
    v.object({
      id: v.string(),
      formId: v.string(),
      expiresAt: v.pipe(v.string(), v.isoTimestamp()),
    }),
  ),
};

export function isRenewalDue({ expiresAt }: WatchRegistration): boolean {
  return Date.parse(expiresAt) - Date.now() <= RENEWAL_WINDOW_MS;
}

export function hasLapsed({ expiresAt }: WatchRegistration): boolean {
  return Date.parse(expiresAt) <= Date.now();
}
