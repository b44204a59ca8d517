import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import type { Range } from '../../forms/limits';
import {
  cornerRadius,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  typography,
  useTheme,
} from '../../theme';
import { FieldError, IconButton, ListItem } from '../ui';

interface Props {
  label: string;
  /** NaN while the typed text is not a number. */
  value: number;
  range: Range;
  error: string | undefined;
  onChange: (value: number) => void;
}

/** A whole number that is stepped or typed. */
export function StepperRow({
  label,
  value,
  range,
  error,
  onChange,
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState(String(value));
  // Text such as "" or "05" stays as typed, until `value` changes in another way.
  const text = Object.is(parseNumber(typedText), value)
    ? typedText
    : String(value);

  function stepValue(offset: number): void {
    const nextValue = Math.round(value || 0) + offset;
    const clampedValue = Math.min(Math.max(nextValue, range.min), range.max);
    setTypedText(String(clampedValue));
    onChange(clampedValue);
  }

  const stepper = (
    <View style={[styles.stepper, { backgroundColor: colors.control }]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= range.min}
        onPress={() => stepValue(-1)}
      />
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        value={text}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        cursorColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onChangeText={changedText => {
          setTypedText(changedText);
          onChange(parseNumber(changedText));
        }}
        style={[
          styles.input,
          {
            width: MIN_TOUCH_TARGET * Math.max(fontScale, 1),
            color: error ? colors.errorText : colors.foreground,
          },
        ]}
      />
      <IconButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= range.max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
  return (
    <View>
      <ListItem layout="flush" title={label} accessory={stepper} />
      <FieldError message={error} />
    </View>
  );
}

function parseNumber(text: string): number {
  // NFKC turns full-width digits into ASCII ones.
  return Number(text.normalize('NFKC'));
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: cornerRadius.field },
  input: {
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    padding: 0,
    textAlign: 'center',
  },
});
