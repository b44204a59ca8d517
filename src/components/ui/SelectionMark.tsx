import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, iconSize, useTheme } from '../../theme';
import { Icon } from './Icon';

interface Props {
  isSelected: boolean;
  shape?: 'circle' | 'square';
}

/** The drawn part of a radio button or checkbox. The enclosing control carries the role. */
export function SelectionMark({
  isSelected,
  shape = 'circle',
}: Props): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.mutedForeground };
  return (
    <View style={[styles.mark, styles[shape], colorStyle]}>
      {isSelected && (
        <Icon icon={Check} size={iconSize.small} color="onPrimary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: cornerRadius.pill },
  square: { borderRadius: 6 },
});
