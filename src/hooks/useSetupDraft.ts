import { useMemo, useState } from 'react';
import { guessSetup, isComing, type GuestListSetup } from '../checkin/setup';
import type { AnswerField } from '../responses/answerFields';
import { logError } from '../utils/logging';
import type { GuestList } from './useGuestList';

export interface SetupDraft {
  setup: GuestListSetup;
  fields: readonly AnswerField[];
  hasEmails: boolean;
  responseCount: number;
  /** The number of responses that `setup` puts on the list. */
  comingCount: number;
  error: string | null;
  onChange: (changes: Partial<GuestListSetup>) => void;
  saveSetup: () => void;
  discardChanges: () => void;
}

/** Edits the saved set-up, or a guess from the form's questions when there is none. */
export function useSetupDraft(
  { store, setup: savedSetup, form, fields, snapshot }: GuestList,
  onSaved?: () => void,
): SetupDraft {
  const [changes, setChanges] = useState<Partial<GuestListSetup>>({});
  const [error, setError] = useState<string | null>(null);
  const setup = useMemo(
    () => ({ ...(savedSetup ?? guessSetup(fields)), ...changes }),
    [savedSetup, fields, changes],
  );
  const responses = snapshot?.responses;
  const comingCount = useMemo(
    () => responses?.filter(row => isComing(row.answers, setup)).length ?? 0,
    [responses, setup],
  );
  const hasEmails = form?.emailCollection !== 'off';

  function replaceChanges(updatedChanges: Partial<GuestListSetup>): void {
    setChanges(updatedChanges);
    setError(null);
  }

  async function saveSetup(): Promise<void> {
    if (!setup.nameQuestionId && !hasEmails) {
      return setError('Choose the question that holds the guest’s name.');
    }
    if (setup.coming?.values.length === 0) {
      return setError('Choose the answer that means they’re coming.');
    }
    try {
      await store.saveSetup(setup);
      onSaved?.();
    } catch (writeError) {
      logError('saveSetup', writeError);
      setError('Couldn’t save this. Free up some space and try again.');
    }
  }

  return {
    setup,
    fields,
    hasEmails,
    responseCount: responses?.length ?? 0,
    comingCount,
    error,
    onChange: added => replaceChanges({ ...changes, ...added }),
    saveSetup,
    discardChanges: () => replaceChanges({}),
  };
}
