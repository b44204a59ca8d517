import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

interface Props<Value> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.selectedControl },
            ]}
          >
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'primaryText' : 'mutedForeground'}
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: cornerRadius.field,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: cornerRadius.field - TRACK_PADDING,
  },
});
