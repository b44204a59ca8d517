import type { AccountContext } from '../services/serviceContext';
import { FormCache } from './FormCache';

export interface FormServices {
  formCache: FormCache;
}

export async function startFormServices(
  context: AccountContext,
): Promise<FormServices> {
  return { formCache: new FormCache(context) };
}
