import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  return message ? (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      color="errorText"
    >
      {message}
    </AppText>
  ) : null;
}
