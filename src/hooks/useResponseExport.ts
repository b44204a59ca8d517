import { useEffect, useRef, useState } from 'react';
import { useWaitUntilSheetCloses } from '../components/ui';
import { CSV_WRITE_FAILURE_MESSAGE, writeCsvFile } from '../responses/csv';
import { buildResponseTable } from '../responses/responseTable';
import { getErrorMessage } from '../services/api/errorMessages';
import { logError } from '../utils/logging';
import { WritableStore, type ReadableStore } from '../utils/Store';
import { useProGate } from './useProGate';
import type { ResponsesResult } from './useResponses';
import { useServices } from './useServices';

type ExportPhase = 'idle' | 'refreshing' | 'confirmingStale' | 'writing';

export interface ResponseExport {
  phase: ExportPhase;
  /** A store, so that each written batch renders only the progress bar. */
  writtenRatio: ReadableStore<number>;
  startExport: () => void;
  /** Exports the cached responses, after the refresh failed. */
  confirmStaleExport: () => void;
  cancelExport: () => void;
}

/** Exports every response, whatever the screen's filters, after a refresh. */
export function useResponseExport(
  formId: string,
  { store, refreshResponses }: ResponsesResult,
): ResponseExport {
  const { formCache, platform, toasts } = useServices();
  const requirePro = useProGate();
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  const [phase, setPhase] = useState<ExportPhase>('idle');
  const [writtenRatio] = useState(() => new WritableStore(0));
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setPhase('idle');
  }

  function createSignal(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  function reportFailure(message: string): void {
    setPhase('idle');
    toasts.showToast({ message, isError: true });
  }

  async function refreshAndShare(signal: AbortSignal): Promise<void> {
    setPhase('refreshing');
    const refresh = await refreshResponses();
    if (signal.aborted) {
      return;
    }
    if (refresh.status === 'fulfilled') {
      await shareFile(signal);
    } else if (store.getState().updatedAtMs === null) {
      // The phone holds only some of the responses.
      reportFailure(getErrorMessage(refresh.reason));
    } else {
      setPhase('confirmingStale');
    }
  }

  async function shareFile(signal: AbortSignal): Promise<void> {
    writtenRatio.setState(0);
    setPhase('writing');
    try {
      const form = await formCache.loadForm(formId);
      if (!form) {
        throw new Error(`formId=${formId} is not cached`);
      }
      const table = buildResponseTable(form, store.getState().responses);
      const file = await writeCsvFile(platform.sharing, table, {
        signal,
        onProgress: rowCount =>
          writtenRatio.setState(rowCount / table.rows.length),
      });
      await waitUntilSheetCloses();
      if (!signal.aborted) {
        setPhase('idle');
        await file.openShareSheet();
      }
    } catch (error) {
      logError('shareFile', error);
      if (!signal.aborted) {
        reportFailure(CSV_WRITE_FAILURE_MESSAGE);
      }
    }
  }

  return {
    phase,
    writtenRatio,
    startExport: () =>
      requirePro('csvExport', () => refreshAndShare(createSignal())),
    confirmStaleExport: () => shareFile(createSignal()),
    cancelExport,
  };
}
