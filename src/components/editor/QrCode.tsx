import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { cornerRadius, useTheme } from '../../theme';

// The blank margin that the QR standard requires, in modules.
const QUIET_ZONE_SIZE = 4;

interface Props {
  text: string;
  label: string;
  size: number;
}

export function QrCode({ text, label, size }: Props): ReactNode {
  const { colors } = useTheme();
  const { moduleCount, path } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.qrBackground }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Path d={path} fill={colors.qrForeground} />
      </Svg>
    </View>
  );
}

/** Returns one SVG path with a unit square for each dark module. */
function buildQrPath(text: string): { moduleCount: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { moduleCount: size, path: squares.join('') };
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: cornerRadius.sheet },
});
