import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GuestList } from '../../hooks/useGuestList';
import { useSetupDraft } from '../../hooks/useSetupDraft';
import { spacing } from '../../theme';
import {
  AppText,
  Button,
  Card,
  FieldError,
  ScreenFooter,
  ScrollColumn,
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
        <AppText color="mutedForeground" style={styles.introduction}>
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
        <FieldError message={draft.error} />
        <Button label="Start check-in" onPress={draft.saveSetup} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
});
