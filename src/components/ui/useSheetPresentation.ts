import { useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useStore } from '../../hooks/useStore';
import { useSheetLock } from './SheetLayer';

/** iOS sends no onDismiss for a modal that it never presented. */
export const DISMISS_TIMEOUT_MS = 500;

interface ModalPresentationProps {
  isVisible: boolean;
  onModalHide: () => void;
  onDismiss: () => void;
}

/** Holds the layer's lock from the opening of a sheet until its native modal is dismissed. */
export function useSheetPresentation(
  isOpen: boolean,
  onClosed?: () => void,
): ModalPresentationProps {
  const sheetId = useId();
  const lock = useSheetLock();
  const lockHolderId = useStore(lock);
  const isVisible = isOpen && lockHolderId === sheetId;
  const isPresentedRef = useRef(false);
  const dismissTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (isVisible) {
      isPresentedRef.current = true;
    } else if (isOpen && lockHolderId === null) {
      lock.acquireLock(sheetId);
    } else if (!isOpen && !isPresentedRef.current) {
      // No modal event follows when a sheet closes before it is shown.
      lock.releaseLock(sheetId);
    }
  }, [isOpen, isVisible, lock, lockHolderId, sheetId]);

  useEffect(
    () => () => {
      clearTimeout(dismissTimerRef.current);
      lock.releaseLock(sheetId);
    },
    [lock, sheetId],
  );

  const finishClosing = useLatestCallback(() => {
    clearTimeout(dismissTimerRef.current);
    if (isPresentedRef.current && !isOpen) {
      isPresentedRef.current = false;
      lock.releaseLock(sheetId);
      onClosed?.();
    }
  });

  // On iOS the modal is still presented here. A share sheet opened now would be dismissed instead.
  function handleAnimationEnd(): void {
    if (Platform.OS === 'ios' && isPresentedRef.current) {
      dismissTimerRef.current = setTimeout(finishClosing, DISMISS_TIMEOUT_MS);
    } else {
      finishClosing();
    }
  }

  return {
    isVisible,
    onModalHide: handleAnimationEnd,
    onDismiss: finishClosing,
  };
}
