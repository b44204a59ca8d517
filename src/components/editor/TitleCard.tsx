import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';
import { Card } from '../ui';

/** The card with an accent border that holds a form's title and description. */
export function TitleCard({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card
      {...viewProps}
      style={[styles.card, { borderTopColor: colors.primary }, style]}
    />
  );
}

const styles = StyleSheet.create({ card: { borderTopWidth: 4 } });
