import type { AccountContext } from '../services/serviceContext';

export type RunnerServices = object;

export async function startRunnerServices(
  _context: AccountContext,
): Promise<RunnerServices> {
  return {};
}
