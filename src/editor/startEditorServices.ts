import type { FormServices } from '../forms/startFormServices';
import type { AccountContext } from '../services/serviceContext';
import { EditorSession } from './EditorSession';
import { ImageUploader } from './ImageUploader';
import { Publishing } from './Publishing';

export interface EditorServices {
  publishing: Publishing;
  imageUploader: ImageUploader;
  /** Returns the same session for each call with `formId`. */
  getEditorSession: (formId: string) => EditorSession;
}

export async function startEditorServices(
  context: AccountContext & FormServices,
): Promise<EditorServices> {
  const imageUploader = new ImageUploader(context);
  const sessionsByFormId = new Map<string, EditorSession>();
  context.onDispose(() =>
    sessionsByFormId.forEach(session => session.queue.discardEdits()),
  );

  function getEditorSession(formId: string): EditorSession {
    const session =
      sessionsByFormId.get(formId) ??
      new EditorSession(formId, { ...context, imageUploader });
    sessionsByFormId.set(formId, session);
    return session;
  }

  return {
    publishing: new Publishing(context),
    imageUploader,
    getEditorSession,
  };
}
