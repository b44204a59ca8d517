import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

interface Props {
  label: string;
  color?: ColorName;
}

export function Spinner({ label, color = 'primaryText' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors[color]}
    />
  );
}
