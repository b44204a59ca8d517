import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../components/AppLogo';
import {
  AppText,
  Banner,
  Button,
  GroupLabel,
  ListGroup,
  ListItem,
  Screen,
  ScrollColumn,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSignIn } from '../hooks/useSignIn';
import { contentColumn, spacing } from '../theme';

interface Props {
  isSessionExpired?: boolean;
}

export function SignInScreen({ isSessionExpired }: Props): ReactNode {
  const { startSignIn, isSigningIn, failureMessage } = useSignIn();
  return (
    <Screen>
      <ScrollColumn>
        <View style={styles.introduction}>
          <AppLogo />
          <AppText role="heading" variant="largeTitle" style={styles.appName}>
            Formfern
          </AppText>
          <AppText color="mutedForeground" isCentered style={styles.tagline}>
            Build forms, share them and follow the answers, right from your
            phone.
          </AppText>
        </View>
        <GroupLabel>What you’ll allow</GroupLabel>
        <ListGroup>
          <ListItem
            icon={FilePenLine}
            title="Your forms"
            detail="Create and edit them, and read responses"
          />
          <ListItem
            icon={FolderOpen}
            title="Drive files you open here"
            detail="Your forms stay in your own Drive"
          />
        </ListGroup>
      </ScrollColumn>
      <View style={styles.actions}>
        <SignInNotice
          failureMessage={failureMessage}
          isSessionExpired={isSessionExpired}
        />
        <Button
          label={failureMessage ? 'Try again' : 'Continue with Google'}
          isBusy={isSigningIn}
          onPress={startSignIn}
        />
        <AppText variant="caption" color="mutedForeground" isCentered>
          Formfern is independent of Google.
        </AppText>
      </View>
    </Screen>
  );
}

function SignInNotice({
  failureMessage,
  isSessionExpired,
}: Props & { failureMessage: string | null }): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        isInset
        icon={WifiOff}
        message="You’re offline. Reconnect to sign in."
      />
    );
  }
  if (failureMessage) {
    return (
      <Banner
        isInset
        icon={CircleAlert}
        tone="error"
        message={failureMessage}
      />
    );
  }
  if (isSessionExpired) {
    return (
      <Banner
        isInset
        icon={CircleAlert}
        message="Your session has ended. Sign in again; nothing on this phone is lost."
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  appName: { marginTop: spacing.sm },
  tagline: { maxWidth: 300 },
  actions: {
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
