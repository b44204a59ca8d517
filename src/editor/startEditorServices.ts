import type { AccountContext } from '../services/serviceContext';

export type EditorServices = object;

export async function startEditorServices(
  _context: AccountContext,
): Promise<EditorServices> {
  return {};
}
