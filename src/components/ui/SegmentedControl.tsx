import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

interface Props<Value> {
  segments: readonly { value: Value; label: string }[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Makes the segments radio buttons in a group of this name, instead of tabs. */
  radioGroupLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
  radioGroupLabel,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : 'tablist'}
      aria-label={radioGroupLabel}
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const accessibilityProps: AccessibilityProps = radioGroupLabel
          ? { role: 'radio', 'aria-checked': isSelected }
          : { role: 'tab', 'aria-selected': isSelected };
        return (
          <Touchable
            key={segment.value}
            {...accessibilityProps}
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
