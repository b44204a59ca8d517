import type { AccountContext } from '../services/serviceContext';

export type ResponseServices = object;

export async function startResponseServices(
  _context: AccountContext,
): Promise<ResponseServices> {
  return {};
}
