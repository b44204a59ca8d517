import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ResponseExport } from '../../hooks/useResponseExport';
import { formatCount } from '../../utils/text';
import { ConfirmSheet } from '../ui';
import { formatUpdateTime } from './labels';

interface Props extends ResponseExport {
  responseCount: number;
  updatedAtMs: number;
}

/** Asks whether to export the cached responses, after the refresh failed. */
export function StaleExportSheet({
  phase,
  confirmStaleExport,
  cancelExport,
  responseCount,
  updatedAtMs,
}: Props): ReactNode {
  const cause = useIsOnline()
    ? 'Couldn’t check for new responses.'
    : 'You’re offline.';
  const countText = formatCount(responseCount, 'response');
  return (
    <ConfirmSheet
      isOpen={phase === 'confirmingStale'}
      title="Export saved responses?"
      message={`${cause} This phone has ${countText}, last updated ${formatUpdateTime(updatedAtMs)}. Anything newer will be missing.`}
      confirmLabel="Export"
      onConfirm={confirmStaleExport}
      onCancel={cancelExport}
    />
  );
}
