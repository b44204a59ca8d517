import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { cornerRadius, useTheme } from '../../theme';

// The blank margin that the QR standard requires, in modules.
const QUIET_ZONE_SIZE = 4;

const MAX_SIZE = 480;
const WINDOW_WIDTH_RATIO = 0.68;
const WINDOW_HEIGHT_RATIO = 0.5;

interface Props {
  text: string;
  label: string;
}

export function QrCode({ text, label }: Props): ReactNode {
  const { colors } = useTheme();
  const size = useQrCodeSize();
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

export function QrCodeSkeleton(): ReactNode {
  const { colors } = useTheme();
  const size = useQrCodeSize();
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.separator },
      ]}
    />
  );
}

function useQrCodeSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(
    MAX_SIZE,
    width * WINDOW_WIDTH_RATIO,
    height * WINDOW_HEIGHT_RATIO,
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
