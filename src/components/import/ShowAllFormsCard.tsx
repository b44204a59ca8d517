import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDriveListingConsent } from '../../hooks/useDriveListingConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Button, Card, FieldError, ListItem } from '../ui';

interface Props {
  title: string;
  message: string;
  onGranted?: () => void;
}

export function ShowAllFormsCard({
  title,
  message,
  onGranted,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  const { requestConsent, isRequesting, failureMessage } =
    useDriveListingConsent();
  return (
    <Card style={styles.card}>
      <ListItem
        layout="flush"
        icon={FolderOpen}
        title={title}
        detail={message}
      />
      <FieldError message={failureMessage} />
      <Button
        label="Show all my forms"
        variant="secondary"
        isBusy={isRequesting}
        isDisabled={!isOnline}
        onPress={() => requestConsent(onGranted)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md } });
