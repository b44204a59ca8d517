import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GuestList } from '../../hooks/useGuestList';
import { useSetupDraft } from '../../hooks/useSetupDraft';
import { spacing } from '../../theme';
import { Button, FieldError, Sheet } from '../ui';
import { ComingFields, DetailFields, NameFields } from './SetupFields';

interface Props {
  guestList: GuestList;
  isOpen: boolean;
  onClose: () => void;
}

export function SetupSheet({ guestList, isOpen, onClose }: Props): ReactNode {
  const draft = useSetupDraft(guestList, onClose);
  return (
    <Sheet
      isOpen={isOpen}
      title="Set up guest list"
      onClose={onClose}
      onClosed={draft.discardChanges}
      footer={
        <>
          <FieldError message={draft.error} />
          <Button label="Save" onPress={draft.saveSetup} />
        </>
      }
    >
      <View style={styles.fields}>
        <NameFields {...draft} />
        <DetailFields {...draft} />
        <ComingFields {...draft} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingTop: spacing.sm },
});
