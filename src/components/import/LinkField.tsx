import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { usePasteFromClipboard } from '../../hooks/usePasteFromClipboard';
import { TextButton, TextField } from '../ui';

interface Props {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function LinkField({ onSubmit, ...fieldProps }: Props): ReactNode {
  const pasteText = usePasteFromClipboard(fieldProps.onChangeText);
  return (
    <TextField
      {...fieldProps}
      label="Form link"
      placeholder="Edit link or forms.gle link"
      icon={Link}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      accessory={<TextButton label="Paste" onPress={pasteText} />}
    />
  );
}
