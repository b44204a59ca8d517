import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import type { EditorSession } from '../../editor/EditorSession';
import { useResponseCheck } from '../../hooks/useResponseCheck';
import { useStore } from '../../hooks/useStore';
import { IconButton } from '../ui';
import { UNDO_PROMPT } from './prompts';
import { useConfirmation } from './useConfirmation';

interface Props {
  session: EditorSession;
  isDisabled: boolean;
}

export function UndoButton({ session, isDisabled }: Props): ReactNode {
  const entry = useStore(session.history).at(-1);
  const checkMayHaveResponses = useResponseCheck(session.formId);
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function undoAfterConfirmation(): Promise<void> {
    setIsConfirming(true);
    const isConfirmed =
      !(await checkMayHaveResponses()) ||
      (await requestConfirmation(UNDO_PROMPT));
    setIsConfirming(false);
    // The history can change during the wait.
    if (isConfirmed && session.history.getLastEntry() === entry) {
      session.undoLastEdit();
    }
  }

  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo last change"
        isDisabled={isDisabled || isConfirming || !entry}
        onPress={() =>
          session.isUndoDetachingAnswers()
            ? undoAfterConfirmation()
            : session.undoLastEdit()
        }
      />
      {confirmationSheet}
    </>
  );
}
