import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  onChangeText: (text: string) => void;
}

export function SearchField({
  value,
  onChangeText,
  ...fieldProps
}: Props): ReactNode {
  return (
    <TextField
      {...fieldProps}
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label="Clear search"
              color="mutedForeground"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
