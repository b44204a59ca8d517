import type { FormServices } from '../forms/startFormServices';
import type { AccountContext } from '../services/serviceContext';
import { Publishing } from './Publishing';

export interface EditorServices {
  publishing: Publishing;
}

export async function startEditorServices(
  context: AccountContext & FormServices,
): Promise<EditorServices> {
  return { publishing: new Publishing(context) };
}
