import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './ui';

export function AppLogo(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primary }]}>
      <Icon icon={Leaf} size={44} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 80,
    height: 80,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
