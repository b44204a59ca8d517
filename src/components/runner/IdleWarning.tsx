import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IDLE_WARNING_DURATION_MS } from '../../runner/KioskCycle';
import { contentColumn, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { Button, Card, ListItem } from '../ui';

const SECOND_MS = 1_000;

/** Covers the page with a countdown, which sits at the top so that no keyboard hides it. */
export function IdleWarning({
  onContinue,
}: {
  onContinue: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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
    <Pressable
      accessible={false}
      onPress={onContinue}
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top, backgroundColor: colors.scrim },
      ]}
    >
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
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingTop: 3 * spacing.xxl },
  card: { borderWidth: 1 },
});
