import { useEffect, useRef, useState } from 'react';
import { useWaitUntilSheetCloses } from '../components/ui';
import { writeCsvFile } from '../responses/csv';
import { buildResponseTable } from '../responses/responseTable';
import { getErrorMessage } from '../services/api/errorMessages';
import { logError } from '../utils/logging';
import { useProGate } from './useProGate';
import type { ResponsesResult } from './useResponses';
import { useServices } from './useServices';

const WRITE_FAILURE_MESSAGE =
  'Couldn’t create the file. Free up some space and try again.';

export type ExportState =
  | { phase: 'idle' | 'refreshing' | 'confirmingStale' }
  | { phase: 'writing'; ratio: number };

export interface ResponseExport {
  state: ExportState;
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
  const [state, setState] = useState<ExportState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setState({ phase: 'idle' });
  }

  function createSignal(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  function reportFailure(message: string): void {
    setState({ phase: 'idle' });
    toasts.showToast({ message, isError: true });
  }

  async function refreshAndShare(signal: AbortSignal): Promise<void> {
    setState({ phase: 'refreshing' });
    const [refresh] = await Promise.allSettled([refreshResponses()]);
    if (signal.aborted) {
      return;
    }
    if (refresh.status === 'fulfilled') {
      await shareFile(signal);
    } else if (store.getState().updatedAtMs === null) {
      // The phone holds only some of the responses.
      reportFailure(getErrorMessage(refresh.reason));
    } else {
      setState({ phase: 'confirmingStale' });
    }
  }

  async function shareFile(signal: AbortSignal): Promise<void> {
    setState({ phase: 'writing', ratio: 0 });
    try {
      const form = await formCache.loadForm(formId);
      if (!form) {
        throw new Error(`formId=${formId} is not cached`);
      }
      const table = buildResponseTable(form, store.getState().responses);
      const file = await writeCsvFile(platform.sharing, table, {
        signal,
        onProgress: rowCount =>
          setState({ phase: 'writing', ratio: rowCount / table.rows.length }),
      });
      await waitUntilSheetCloses();
      if (!signal.aborted) {
        setState({ phase: 'idle' });
        await file.openShareSheet();
      }
    } catch (error) {
      logError('shareFile', error);
      if (!signal.aborted) {
        reportFailure(WRITE_FAILURE_MESSAGE);
      }
    }
  }

  return {
    state,
    startExport: () =>
      requirePro('csvExport', () => refreshAndShare(createSignal())),
    confirmStaleExport: () => shareFile(createSignal()),
    cancelExport,
  };
}
