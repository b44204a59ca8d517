import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import type { EditorSession } from '../editor/EditorSession';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** Null around a draft, which has no form in Google yet. */
export const EditorSessionContext = createContext<EditorSession | null>(null);

/** Returns the session of `formId`, and reads the form on opening, reconnecting and resuming. */
export function useEditorSession(
  formId: string,
  isFocused: boolean,
): EditorSession {
  const { getEditorSession, platform } = useServices();
  const session = getEditorSession(formId);
  const isOnline = useIsOnline();
  const isForeground = useStore(platform.isForeground);

  useEffect(() => {
    // Offline, the read still loads the cached form.
    if (isForeground) {
      session.queue.requestRead();
    }
  }, [session, isOnline, isForeground]);

  useEffect(() => {
    session.isScreenFocused = isFocused;
    return () => {
      session.isScreenFocused = false;
    };
  }, [session, isFocused]);

  return session;
}

/** Returns true when the form was reloaded after a conflict, which an open draft can also cause. */
export function useHasConflict(isDraftOpen: boolean): boolean {
  const session = useContext(EditorSessionContext);
  useEffect(
    () => (isDraftOpen ? session?.registerOpenDraft() : undefined),
    [session, isDraftOpen],
  );
  return useSyncExternalStore(
    session?.hasConflict.subscribe ?? subscribeToNothing,
    () => session?.hasConflict.getState() ?? false,
  );
}

function subscribeToNothing(): () => void {
  return () => {};
}
