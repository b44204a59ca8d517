import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../ui';

export interface Prompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

interface ConfirmationRequest {
  prompt: Prompt;
  resolve: (isConfirmed: boolean) => void;
  /** Null until the user answers. */
  isConfirmed: boolean | null;
}

interface Confirmation {
  /** Resolves once the sheet has closed, because iOS cannot close two nested modals at once. */
  requestConfirmation: (prompt: Prompt) => Promise<boolean>;
  /** Render this where the question should appear. */
  confirmationSheet: ReactNode;
}

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  return {
    requestConfirmation(prompt) {
      Keyboard.dismiss();
      return new Promise(resolve =>
        setRequest({ prompt, resolve, isConfirmed: null }),
      );
    },
    confirmationSheet: request && (
      <ConfirmSheet
        {...request.prompt}
        isOpen={request.isConfirmed === null}
        isDestructive
        onConfirm={() => setRequest({ ...request, isConfirmed: true })}
        onCancel={() => setRequest({ ...request, isConfirmed: false })}
        onClosed={() => {
          setRequest(null);
          request.resolve(request.isConfirmed === true);
        }}
      />
    ),
  };
}
