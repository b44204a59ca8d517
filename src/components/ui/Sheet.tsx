import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useStore } from '../../hooks/useStore';
import { useTheme } from '../../theme';
import { SheetLayer, useSheetLock } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useMotionDurationMs } from './useMotionDurationMs';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Runs after the closing animation. */
  onClosed?: () => void;
}

/** A bottom sheet. It opens once every other sheet of its layer has closed. */
export function Sheet({
  isOpen,
  onClosed,
  ...panelProps
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const durationMs = useMotionDurationMs();
  const sheetId = useId();
  const lock = useSheetLock();
  const lockHolderId = useStore(lock);

  useEffect(() => {
    if (isOpen && lockHolderId === null) {
      lock.acquireLock(sheetId);
    }
  }, [isOpen, lock, lockHolderId, sheetId]);
  useEffect(() => () => lock.releaseLock(sheetId), [lock, sheetId]);

  return (
    <Modal
      isVisible={isOpen && lockHolderId === sheetId}
      onBackButtonPress={panelProps.onClose}
      onModalHide={() => {
        lock.releaseLock(sheetId);
        onClosed?.();
      }}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={window.width}
      deviceHeight={window.height}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <SheetLayer>
        <SheetPanel {...panelProps} />
      </SheetLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
