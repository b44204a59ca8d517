import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDriveListingConsent } from '../../hooks/useDriveForms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { AppText, Button, Card, FieldError } from '../ui';

interface Props {
  message: string;
  onGranted?: () => void;
}

export function ShowAllFormsCard({ message, onGranted }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { requestConsent, isRequesting, failureMessage } =
    useDriveListingConsent();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="mutedForeground">
        {message}
      </AppText>
      <FieldError message={failureMessage} />
      <Button
        label="Show all my forms"
        icon={FolderOpen}
        variant="secondary"
        isBusy={isRequesting}
        isDisabled={!isOnline}
        onPress={() => requestConsent(onGranted)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
