import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getDisplayTitle } from '../../forms/formRef';
import type { Form } from '../../forms/types';
import type { ResponsesResult } from '../../hooks/useResponses';
import { useServices } from '../../hooks/useServices';
import { formatNumber } from '../../utils/text';
import { AppText } from '../ui';
import { formatUpdateTime } from './labels';
import { StatusRow } from './StatusRow';

// Leaves room for the form's title on the same line.
const MAX_FRESHNESS_FONT_SCALE = 1.2;

interface Props extends ResponsesResult {
  form: Form;
}

/** Says which form is shown, and when its responses were updated. */
export function RefreshStatus({
  form,
  updatedAtMs,
  downloadedCount,
  isRefreshing,
}: Props): ReactNode {
  // Google gives no total, so the count from Home stands in while it is plausible.
  const expectedCount =
    useServices().formList.getFormRef(form.formId)?.responseCount ?? 0;
  const hasProgress = downloadedCount > 0 && downloadedCount < expectedCount;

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
    return updatedAtMs === null
      ? 'Incomplete'
      : `Updated ${formatUpdateTime(updatedAtMs)}`;
  }

  return (
    <StatusRow
      progress={
        hasProgress
          ? {
              label: 'Loading responses',
              ratio: downloadedCount / expectedCount,
            }
          : null
      }
    >
      <AppText variant="captionStrong" numberOfLines={1} style={styles.title}>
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
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  freshness: { maxWidth: '70%', textAlign: 'right' },
});
