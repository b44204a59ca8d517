import type { ReactNode } from 'react';
import type { FormDraft } from '../../forms/types';
import type { FormCreation } from '../../hooks/useFormCreation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, FieldError, ScreenFooter } from '../ui';

interface Props {
  draft: FormDraft;
  creation: FormCreation;
}

export function CreateFooter({ draft, creation }: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScreenFooter>
      <FieldError message={creation.errorMessage} />
      <Button
        label="Create"
        isBusy={creation.isCreating}
        isDisabled={!isOnline}
        onPress={() => creation.createForm(draft)}
      />
    </ScreenFooter>
  );
}
