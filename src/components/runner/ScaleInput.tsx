import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText, Touchable } from '../ui';
import type { ValueInputProps } from './inputProps';

const MAX_STEP_FONT_SCALE = 1.2;
// The slider's thumb stops this far from each end of the control.
const THUMB_RADIUS = 12;

export function ScaleInput({
  question,
  label,
  value,
  onChange,
}: ValueInputProps<'scale'>): ReactNode {
  const { colors } = useTheme();
  const { scaleLow, scaleHigh, lowLabel, highLabel } = question;
  const steps = Array.from({ length: scaleHigh - scaleLow + 1 }, (_, index) =>
    String(scaleLow + index),
  );
  const hasValue = value !== '';
  const selectPosition = (position: number): void =>
    onChange(steps[Math.round(position) - 1] ?? value);

  return (
    <View>
      <View role="radiogroup" aria-label={label} style={styles.steps}>
        {steps.map(step => (
          <Touchable
            key={step}
            role="radio"
            aria-label={step}
            aria-checked={step === value}
            onPress={() => onChange(step)}
            style={[
              styles.step,
              step === value && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={step === value ? 'onPrimary' : 'foreground'}
              maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
            >
              {step}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={{ paddingHorizontal: `${50 / steps.length}%` }}>
        {/* Positions count from 1, because the slider ignores a `value` of 0. */}
        <Slider
          aria-label={label}
          aria-valuetext={hasValue ? value : 'No answer'}
          minimumValue={1}
          maximumValue={steps.length}
          step={1}
          tapToSeek
          value={hasValue ? steps.indexOf(value) + 1 : 1}
          onValueChange={selectPosition}
          onSlidingComplete={selectPosition}
          minimumTrackTintColor={hasValue ? colors.primary : colors.switchTrack}
          maximumTrackTintColor={colors.switchTrack}
          thumbTintColor={hasValue ? colors.primary : colors.neutralFill}
          style={styles.slider}
        />
      </View>
      {lowLabel || highLabel ? (
        <View style={styles.labels}>
          <AppText
            variant="caption"
            color="mutedForeground"
            style={styles.lowLabel}
          >
            {lowLabel}
          </AppText>
          <AppText
            variant="caption"
            color="mutedForeground"
            style={styles.highLabel}
          >
            {highLabel}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row' },
  step: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.field,
  },
  slider: { height: MIN_TOUCH_TARGET, marginHorizontal: -THUMB_RADIUS },
  labels: { flexDirection: 'row', gap: spacing.lg },
  lowLabel: { flex: 1 },
  highLabel: { flex: 1, textAlign: 'right' },
});
