import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { cornerRadius, MIN_TOUCH_TARGET, useTheme } from '../../theme';
import { Touchable } from './Touchable';
import { useMotionDurationMs } from './useMotionDurationMs';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 2;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({
  label,
  value,
  onChange,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const transitionDuration = useMotionDurationMs();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.switchTrack },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.switchThumb,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: ['transform'],
              transitionDuration,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: cornerRadius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadius.pill,
  },
});
