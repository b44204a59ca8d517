import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Failure } from '../../editor/failures';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { useIsOnline } from '../../hooks/useIsOnline';
import { iconSize, MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AlertText, Icon, TextButton, Touchable } from '../ui';

interface Props {
  failure: Failure;
  message?: string;
}

export function FailureNotice({
  failure,
  message = 'Couldn’t save. Change undone.',
}: Props): ReactNode {
  const session = useContext(EditorSessionContext);
  const isOnline = useIsOnline();
  return (
    <View style={styles.notice}>
      <Icon icon={CircleAlert} size={iconSize.small} color="errorText" />
      <AlertText variant="caption" color="errorText" style={styles.message}>
        {message}
      </AlertText>
      <TextButton
        label="Retry"
        variant="captionStrong"
        color="errorText"
        isDisabled={!isOnline}
        onPress={() => session?.retryFailure(failure)}
      />
      <Touchable
        aria-label="Discard unsaved change"
        onPress={() => session?.queue.removeFailure(failure)}
        style={styles.discardButton}
      >
        <Icon icon={X} size={iconSize.small} color="mutedForeground" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.xs },
  // The negative margin aligns the icon, not its touch target, with the content's edge.
  discardButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginRight: -14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
