import { useCallback, useEffect, useMemo } from 'react';
import type { CheckInStore } from '../checkin/CheckInStore';
import type { GuestListState, GuestListStore } from '../checkin/GuestListStore';
import { listDetailFields } from '../checkin/setup';
import type { Form } from '../forms/types';
import { listAnswerFields, type AnswerField } from '../responses/answerFields';
import { runInBackground } from '../utils/logging';
import { useIsOnline } from './useIsOnline';
import { useRefreshTriggers } from './useRefreshTriggers';
import { useServices } from './useServices';
import { useStore, useStoreSelector } from './useStore';

export const SYNC_INTERVAL_MS = 5_000;
// A refresh spends Google's quota, which all accounts share.
const REFRESH_INTERVAL_MS = 180_000;

export interface GuestList extends GuestListState {
  store: GuestListStore;
  checkInStore: CheckInStore;
  form: Form | undefined;
  fields: readonly AnswerField[];
  /** The questions of `Guest.details`. */
  detailFields: readonly AnswerField[];
  /** Reports a failure only through `refreshError`. */
  startRefresh: () => void;
}

/** The stored guest list at once. It and the check-ins stay current while the app is online. */
export function useGuestList(formId: string): GuestList {
  const { guestLists, checkIns, formCache, platform } = useServices();
  const store = guestLists.getStore(formId);
  const checkInStore = checkIns.getStore(formId);
  const state = useStore(store);
  const form = useStoreSelector(formCache, forms => forms.get(formId));
  const isOnline = useIsOnline();
  const isForeground = useStore(platform.isForeground);
  const startRefresh = useCallback(
    () => runInBackground('refreshGuestList', store.refreshGuestList()),
    [store],
  );
  useRefreshTriggers(formId, startRefresh);

  useEffect(() => {
    if (!isForeground || !isOnline) {
      return undefined;
    }
    const startSync = (): void =>
      runInBackground('syncCheckIns', checkInStore.syncCheckIns());
    startSync();
    const timers = [
      setInterval(startSync, SYNC_INTERVAL_MS),
      setInterval(startRefresh, REFRESH_INTERVAL_MS),
    ];
    return () => timers.forEach(timer => clearInterval(timer));
  }, [checkInStore, isForeground, isOnline, startRefresh]);

  const responses = state.snapshot?.responses;
  const fields = useMemo(
    () => listAnswerFields(form?.items ?? [], responses),
    [form?.items, responses],
  );
  return {
    ...state,
    store,
    checkInStore,
    form,
    fields,
    detailFields: state.setup ? listDetailFields(state.setup, fields) : [],
    startRefresh,
  };
}
