import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
} from 'react-native';
import { IDLE_WARNING_DURATION_MS } from '../../runner/KioskCycle';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { Button, FloatingCard, StatusView } from '../ui';

const SECOND_MS = 1_000;
const MAX_DIALOG_WIDTH = 360;

/** Covers the page with a countdown to the idle reset. A touch anywhere cancels it. */
export function IdleWarning({
  onContinue,
}: {
  onContinue: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const [secondCount, setSecondCount] = useState(
    IDLE_WARNING_DURATION_MS / SECOND_MS,
  );

  useEffect(() => {
    // The keyboard would cover the dialog.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(
      'Still there? The form is about to start over.',
    );
    const timer = setInterval(
      () => setSecondCount(count => Math.max(count - 1, 0)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Pressable
      accessible={false}
      onPress={onContinue}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        { backgroundColor: colors.scrim },
      ]}
    >
      <FloatingCard style={styles.dialog}>
        <StatusView
          icon={Timer}
          tone="warning"
          title="Still there?"
          message={`The form starts over in ${formatCount(secondCount, 'second')}.`}
        >
          <Button label="I’m still here" isFlexible onPress={onContinue} />
        </StatusView>
      </FloatingCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderRadius: cornerRadius.sheet,
  },
});
