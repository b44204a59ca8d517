import type { ReactNode } from 'react';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../PlatformComponents';

export function DateTimePicker({
  isOpen,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { isDark, colors } = useTheme();
  return (
    <ModalDateTimePicker
      isVisible={isOpen}
      mode={mode}
      date={value}
      onConfirm={onConfirm}
      onCancel={onCancel}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      buttonTextColorIOS={colors.primaryText}
    />
  );
}
