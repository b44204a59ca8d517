import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResponseExport } from '../../hooks/useResponseExport';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import {
  AppText,
  ConfirmSheet,
  ProgressBar,
  ScreenFooter,
  TextButton,
} from '../ui';
import { formatUpdateTime } from './labels';

interface Props extends ResponseExport {
  responseCount: number;
  updatedAtMs: number | null;
}

/** The progress of an export, and its question when the responses could not be refreshed. */
export function ExportStatus({
  state,
  confirmStaleExport,
  cancelExport,
  responseCount,
  updatedAtMs,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  const countText = formatCount(responseCount, 'response');
  const cause = isOnline
    ? 'Couldn’t check for new responses.'
    : 'You’re offline.';
  return (
    <>
      {(state.phase === 'refreshing' || state.phase === 'writing') && (
        <ScreenFooter>
          <View style={styles.row}>
            <View style={styles.progress}>
              <AppText variant="captionStrong" aria-live="polite">
                {state.phase === 'writing'
                  ? `Exporting ${countText}…`
                  : 'Checking for new responses…'}
              </AppText>
              <ProgressBar
                label="Exporting"
                ratio={state.phase === 'writing' ? state.ratio : 0}
              />
            </View>
            <TextButton
              label="Cancel"
              accessibleName="Cancel export"
              onPress={cancelExport}
            />
          </View>
        </ScreenFooter>
      )}
      {updatedAtMs !== null && (
        <ConfirmSheet
          isOpen={state.phase === 'confirmingStale'}
          title="Export saved responses?"
          message={`${cause} This phone has ${countText}, last updated ${formatUpdateTime(updatedAtMs)}. Anything newer will be missing.`}
          confirmLabel="Export"
          onConfirm={confirmStaleExport}
          onCancel={cancelExport}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
