import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IDLE_WARNING_DURATION_MS } from '../../runner/KioskCycle';
import { contentColumn, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { Button, Card, ListItem } from '../ui';

const SECOND_MS = 1_000;

/** Floats over the page, so that it shows above the keyboard and moves nothing under a finger. */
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
    <View style={styles.container}>
      <Card style={[styles.card, { borderColor: colors.warningText }]}>
        <ListItem
          layout="flush"
          icon={Timer}
          iconTone="warning"
          title="Still there?"
          detail={`The form starts over in ${formatCount(secondCount, 'second')}.`}
        />
        <Button label="I’m still here" onPress={onContinue} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, position: 'absolute', top: spacing.sm },
  card: { borderWidth: 1 },
});
