import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClosed?: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string | null;
  /** Extra content below the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onClosed,
  isDestructive,
  isBusy,
  error,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      onClosed={onClosed}
      footer={
        <ButtonRow>
          <Button
            label={cancelLabel}
            variant="secondary"
            isFlexible
            onPress={onCancel}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isFlexible
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <AppText color="mutedForeground">{message}</AppText>
      {children}
      <FieldError message={error} />
    </Sheet>
  );
}
