import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../theme';
import { useMotionDurationMs } from '../ui';
import type { PagerProps } from './PagerFooter';

const SWIPE_DISTANCE = 64;
// A flick counts for the distance that it would cover in this time.
const FLICK_DURATION_SECONDS = 0.1;
const OVERSCROLL_RATIO = 0.25;

interface Props extends PagerProps {
  /** The page at `index`. */
  children: ReactNode;
}

/** Mounts one page only: a horizontal list of 50,000 pages would exceed native scroll precision. */
export function SwipePager({
  index,
  count,
  onChangeIndex,
  children,
}: Props): ReactNode {
  const durationMs = useMotionDurationMs();
  const offset = useSharedValue(0);
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const swipeGesture = usePanGesture({
    activeOffsetX: [-spacing.lg, spacing.lg],
    failOffsetY: [-spacing.md, spacing.md],
    onUpdate: ({ translationX }) => {
      const isAtEnd = translationX > 0 ? index === 0 : index === count - 1;
      offset.value = translationX * (isAtEnd ? OVERSCROLL_RATIO : 1);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * FLICK_DURATION_SECONDS;
      const targetIndex = index - Math.sign(distance);
      const isSwipe = !canceled && Math.abs(distance) > SWIPE_DISTANCE;
      if (isSwipe && targetIndex >= 0 && targetIndex < count) {
        scheduleOnRN(onChangeIndex, targetIndex);
        // The new page enters from the side that the finger moved away from.
        offset.value = -Math.sign(distance) * SWIPE_DISTANCE;
      }
      offset.value = withTiming(0, { duration: durationMs });
    },
  });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.page, pageStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
