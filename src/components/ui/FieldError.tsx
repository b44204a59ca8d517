import type { ReactNode } from 'react';
import { AlertText } from './AlertText';

export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  return message ? (
    <AlertText variant="caption" color="errorText">
      {message}
    </AlertText>
  ) : null;
}
