import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactNode {
  return (
    <TextField
      role="searchbox"
      label={label}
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
