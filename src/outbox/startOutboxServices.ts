import type { AccountContext } from '../services/serviceContext';

export type OutboxServices = object;

export async function startOutboxServices(
  _context: AccountContext,
): Promise<OutboxServices> {
  return {};
}
