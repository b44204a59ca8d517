import type { AccountContext } from '../services/serviceContext';

export type CheckInServices = object;

export async function startCheckInServices(
  _context: AccountContext,
): Promise<CheckInServices> {
  return {};
}
