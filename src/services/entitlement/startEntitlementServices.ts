import type { AccountContext } from '../serviceContext';

export type EntitlementServices = object;

export async function startEntitlementServices(
  _context: AccountContext,
): Promise<EntitlementServices> {
  return {};
}
