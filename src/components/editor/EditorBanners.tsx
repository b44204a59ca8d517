import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CONFLICT_MESSAGE,
  describeFailedTarget,
  OFFLINE_MESSAGE,
} from '../../editor/editorMessages';
import type { EditorSession } from '../../editor/EditorSession';
import type { Failure } from '../../editor/failures';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { getErrorMessage } from '../../services/api/errorMessages';
import { contentColumn, useTheme } from '../../theme';
import { Banner } from '../ui';
import { FailureNotice } from './FailureNotice';

/** The states of the whole form, and the oldest failure that has no card to show it. */
export function EditorBanners({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const hasConflict = useStore(session.hasConflict);
  const { form, failures, readError } = useStore(session.queue);
  const failure = failures.find(hasNoCard);
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={OFFLINE_MESSAGE} />}
      {isOnline && readError !== null && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={getErrorMessage(readError)}
          action={{ label: 'Reload', onPress: session.queue.requestRead }}
        />
      )}
      {hasConflict && (
        <Banner
          icon={RefreshCw}
          message={CONFLICT_MESSAGE}
          action={{
            label: 'OK',
            onPress: () => session.hasConflict.setState(false),
          }}
        />
      )}
      {form && failure && (
        <View style={{ backgroundColor: colors.errorTint }}>
          <View style={contentColumn}>
            <FailureNotice
              failure={failure}
              message={describeFailedTarget(failure, form.items)}
            />
          </View>
        </View>
      )}
    </>
  );
}

function hasNoCard({ edits: [edit] }: Failure): boolean {
  return edit?.type === 'createItem' || edit?.type === 'updateSettings';
}
