import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { useHasConflict } from '../../hooks/useEditorSession';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import {
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { DiscardGuard } from '../DiscardGuard';
import { FieldError } from '../ui';

interface Props extends TextInputProps {
  label: string;
  savedText: string;
  variant: TextVariant;
  color: ColorName;
  getError: (text: string) => string | null;
  onSave: (text: string) => void;
  /** True saves each keystroke, valid or not. False saves valid text when typing ends. */
  isSavedWhileTyping: boolean;
}

/** Text that is edited where it is shown. */
export function InlineTextInput({
  label,
  savedText,
  variant,
  color,
  getError,
  onSave,
  isSavedWhileTyping,
  style,
  ...inputProps
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [draft, setDraft] = useState<{ baseText: string; text: string }>();
  const hasConflict = useHasConflict(draft !== undefined);
  // Saving would overwrite text that the user has not seen.
  if (draft && hasConflict && draft.baseText !== savedText) {
    setDraft(undefined);
  }
  const text = draft?.text ?? savedText;
  const error = draft || isSavedWhileTyping ? getError(text) : null;

  const finishTyping = useLatestCallback(() => {
    if (!draft || error) {
      return;
    }
    setDraft(undefined);
    if (!isSavedWhileTyping && text !== savedText) {
      onSave(text);
    }
  });

  // Neither leaving the screen nor hiding Android's keyboard blurs the field.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', finishTyping);
    return () => {
      subscription.remove();
      finishTyping();
    };
  }, [finishTyping]);

  return (
    <>
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        multiline
        scrollEnabled={false}
        {...inputProps}
        value={text}
        onChangeText={typedText => {
          setDraft({ baseText: draft?.baseText ?? savedText, text: typedText });
          if (isSavedWhileTyping) {
            onSave(typedText);
          }
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          finishTyping();
        }}
        style={[
          styles.input,
          typography[variant],
          {
            color: colors[color],
            borderBottomColor: isFocused ? colors.primary : colors.transparent,
          },
          style,
        ]}
      />
      <FieldError message={error} />
      {error && !isSavedWhileTyping && (
        <DiscardGuard
          isDirty={text.trim() !== ''}
          title="Discard changes?"
          message={`${error} Until then it can’t be saved.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 0,
    borderBottomWidth: 1,
    textAlignVertical: 'top',
  },
});
