import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, MIN_TOUCH_TARGET, spacing, useTheme } from '../../theme';
import { AppText } from '../ui';
import type { ValueInputProps } from './inputProps';
import { listSteps, StepGrid } from './StepGrid';

const MAX_STEP_FONT_SCALE = 1.6;

export function ScaleInput({
  question,
  label,
  value,
  onChange,
}: ValueInputProps<'scale'>): ReactNode {
  const { colors } = useTheme();
  const { scaleLow, scaleHigh, lowLabel, highLabel } = question;
  const steps = listSteps(scaleLow, scaleHigh);
  const hasValue = value !== '';
  const selectPosition = (position: number): void =>
    onChange(steps[Math.round(position) - 1] ?? value);

  return (
    <View>
      <StepGrid
        label={label}
        value={value}
        onChange={onChange}
        steps={steps}
        renderStep={step => (
          <StepTile step={step} isSelected={step === value} />
        )}
      />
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

function StepTile({
  step,
  isSelected,
}: {
  step: string;
  isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.control;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'foreground'}
        maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
      >
        {step}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.field,
  },
  slider: { height: MIN_TOUCH_TARGET, marginTop: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.lg },
  lowLabel: { flex: 1 },
  highLabel: { flex: 1, textAlign: 'right' },
});
