import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  cornerRadius,
  iconSize,
  toneColors,
  useTheme,
  type ColorName,
  type Tone,
} from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export function Icon({
  icon: Glyph,
  size = iconSize.medium,
  color = 'foreground',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Icon icon={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: cornerRadius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
