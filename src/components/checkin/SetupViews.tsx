import type { ReactNode } from 'react';
import type { GuestList } from '../../hooks/useGuestList';
import { useSetupDraft, type SetupDraft } from '../../hooks/useSetupDraft';
import { formatCount } from '../../utils/text';
import {
  AppText,
  Button,
  Card,
  FieldError,
  ScreenFooter,
  ScrollColumn,
  Sheet,
} from '../ui';
import { ComingFields, DetailFields, NameFields } from './SetupFields';

interface Props {
  guestList: GuestList;
}

/** Fills the screen until the form has a set-up. */
export function FirstSetup({ guestList }: Props): ReactNode {
  const draft = useSetupDraft(guestList);
  return (
    <>
      <ScrollColumn>
        <AppText role="heading" variant="title">
          Set up your guest list
        </AppText>
        <AppText color="mutedForeground">
          Choose what you’ll see at the door. You can change this later.
        </AppText>
        <Card>
          <NameFields {...draft} />
        </Card>
        <Card>
          <DetailFields {...draft} />
        </Card>
        <Card>
          <ComingFields {...draft} />
        </Card>
      </ScrollColumn>
      <ScreenFooter>
        <SetupFooter draft={draft} label="Start check-in" />
      </ScreenFooter>
    </>
  );
}

export function SetupSheet({
  guestList,
  isOpen,
  onClose,
}: Props & { isOpen: boolean; onClose: () => void }): ReactNode {
  const draft = useSetupDraft(guestList, onClose);
  return (
    <Sheet
      isOpen={isOpen}
      title="Set up guest list"
      onClose={onClose}
      onClosed={draft.discardChanges}
      footer={<SetupFooter draft={draft} label="Save" />}
    >
      <NameFields {...draft} />
      <DetailFields {...draft} />
      <ComingFields {...draft} />
    </Sheet>
  );
}

function SetupFooter({
  draft,
  label,
}: {
  draft: SetupDraft;
  label: string;
}): ReactNode {
  return (
    <>
      {draft.error ? (
        <FieldError message={draft.error} />
      ) : (
        <AppText variant="caption" color="mutedForeground" isCentered>
          {`${formatCount(draft.comingCount, 'guest')} from ${formatCount(draft.responseCount, 'response')}`}
        </AppText>
      )}
      <Button label={label} onPress={draft.saveSetup} />
    </>
  );
}
