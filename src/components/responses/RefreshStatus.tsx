import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDisplayTitle } from '../../forms/formRef';
import type { Form } from '../../forms/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResponsesResult } from '../../hooks/useResponses';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../services/api/errorMessages';
import { contentColumn, spacing } from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText, Banner, ProgressBar } from '../ui';
import { formatUpdateTime } from './labels';

const INCOMPLETE_MESSAGE = 'Only some responses have loaded.';
// Leaves room for the form's title on the same line.
const MAX_FRESHNESS_FONT_SCALE = 1.2;

interface Props extends ResponsesResult {
  form: Form;
}

/** Says which form is shown, how fresh its responses are, and why a refresh failed. */
export function RefreshStatus({
  form,
  updatedAtMs,
  downloadedCount,
  isRefreshing,
  error,
  startRefresh,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  // Google gives no total, so the count from Home stands in while it is plausible.
  const expectedCount =
    useServices().formList.getFormRef(form.formId)?.responseCount ?? 0;
  const hasProgress = downloadedCount > 0 && downloadedCount < expectedCount;
  const isIncomplete = updatedAtMs === null;

  function getFreshnessText(): string {
    if (downloadedCount > 0) {
      const total = hasProgress
        ? `of ${formatNumber(expectedCount)}`
        : 'so far';
      return `Loading… ${formatNumber(downloadedCount)} ${total}`;
    }
    if (isRefreshing) {
      return 'Updating…';
    }
    return isIncomplete
      ? 'Incomplete'
      : `Updated ${formatUpdateTime(updatedAtMs)}`;
  }

  return (
    <>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          message={`You’re offline. ${
            isIncomplete ? INCOMPLETE_MESSAGE : 'Showing saved responses.'
          }`}
        />
      )}
      {isOnline && error && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={isIncomplete ? INCOMPLETE_MESSAGE : getErrorMessage(error)}
          action={{ label: 'Retry', onPress: startRefresh }}
        />
      )}
      <View style={styles.status}>
        <View style={styles.captionRow}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.title}
          >
            {getDisplayTitle(form)}
          </AppText>
          <AppText
            variant="caption"
            color={downloadedCount > 0 ? 'warningText' : 'mutedForeground'}
            isTabular={downloadedCount > 0}
            maxFontSizeMultiplier={MAX_FRESHNESS_FONT_SCALE}
            style={styles.freshness}
          >
            {getFreshnessText()}
          </AppText>
        </View>
        {hasProgress && (
          <ProgressBar
            label="Loading responses"
            ratio={downloadedCount / expectedCount}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
  captionRow: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  freshness: { maxWidth: '70%', textAlign: 'right' },
});
