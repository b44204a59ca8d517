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
  Separator,
  useIsShortWindow,
  useScrollOverflow,
  type BannerProps,
} from '../components/ui';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSignIn } from '../hooks/useSignIn';
import { contentColumn, spacing } from '../theme';

interface Props {
  isSessionExpired?: boolean;
}

export function SignInScreen({ isSessionExpired }: Props): ReactNode {
  const { startSignIn, isSigningIn, failureMessage } = useSignIn();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const { isOverflowing, measurementProps } = useScrollOverflow();
  const notice = getNotice({ isOnline, failureMessage, isSessionExpired });
  const hasTagline = !(notice && isShortWindow);

  return (
    <Screen>
      <ScrollColumn
        {...measurementProps}
        contentContainerStyle={styles.content}
      >
        <View style={styles.introduction}>
          <AppLogo />
          <AppText role="heading" variant="largeTitle" style={styles.appName}>
            Formfern
          </AppText>
          {hasTagline && (
            <AppText color="mutedForeground" isCentered style={styles.tagline}>
              Build forms, share them and follow the answers, right from your
              phone.
            </AppText>
          )}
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
      <Separator isVisible={isOverflowing} />
      <View style={styles.actions}>
        {notice && <Banner isInset {...notice} />}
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

interface SignInState extends Props {
  isOnline: boolean;
  failureMessage: string | null;
}

function getNotice({
  isOnline,
  failureMessage,
  isSessionExpired,
}: SignInState): BannerProps | null {
  if (!isOnline) {
    return { icon: WifiOff, message: 'You’re offline. Reconnect to sign in.' };
  }
  if (failureMessage) {
    return { icon: CircleAlert, tone: 'error', message: failureMessage };
  }
  if (isSessionExpired) {
    return {
      icon: CircleAlert,
      message:
        'Your session has ended. Sign in again; nothing on this phone is lost.',
    };
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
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
    paddingVertical: spacing.md,
  },
});
