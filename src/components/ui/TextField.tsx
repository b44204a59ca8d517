import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  cornerRadius,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
  typography,
  useTheme,
  type TextVariant,
} from '../../theme';
import { formatNumber } from '../../utils/text';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';

const COUNTER_THRESHOLD_RATIO = 0.8;

export interface TextFieldProps extends TextInputProps {
  /** The field's name for screen readers, and its placeholder unless one is given. */
  label: string;
  value: string;
  error?: string | null;
  /** Shows a counter near the limit. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number;
  icon?: IconComponent;
  accessory?: ReactNode;
  variant?: TextVariant;
  /** The least number of lines that a multiline field shows. */
  minLineCount?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  error,
  characterLimit,
  icon,
  accessory,
  variant = 'body',
  minLineCount = 1,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.transparent;
  // A line height misaligns single-line text on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.control,
            borderColor: error ? colors.errorText : focusColor,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="mutedForeground" />}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          value={value}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            { color: colors.foreground },
            inputProps.multiline && [
              styles.multiline,
              {
                lineHeight,
                minHeight: minLineCount * lineHeight + 2 * spacing.md,
              },
            ],
            style,
          ]}
        />
        {accessory}
      </View>
      <FieldError message={error} />
      {characterLimit !== undefined && (
        <CharacterCounter text={value} limit={characterLimit} />
      )}
    </View>
  );
}

function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}): ReactNode {
  // Code points, as the server counts them.
  const characterCount = Array.from(text).length;
  if (characterCount < limit * COUNTER_THRESHOLD_RATIO) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={characterCount > limit ? 'errorText' : 'mutedForeground'}
      isTabular
      style={styles.counter}
    >
      {formatNumber(characterCount)} / {formatNumber(limit)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: cornerRadius.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET, padding: 0 },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end' },
});
