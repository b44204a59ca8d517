import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from '../../theme';
import { SheetLayer } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useMotionDurationMs } from './useMotionDurationMs';
import { useSheetPresentation } from './useSheetPresentation';

interface Props extends SheetPanelProps {
  isOpen: boolean;
  /** Runs after the closing animation. */
  onClosed?: () => void;
}

/** A bottom sheet. It opens once every other sheet of its layer has closed. */
export function Sheet({ isOpen, onClosed, ...panelProps }: Props): ReactNode {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const durationMs = useMotionDurationMs();
  const presentationProps = useSheetPresentation(isOpen, onClosed);

  return (
    <Modal
      {...presentationProps}
      onBackButtonPress={panelProps.onClose}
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
