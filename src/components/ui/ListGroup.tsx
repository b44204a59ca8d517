import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Separator } from './Separator';

export function GroupLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText
      role="heading"
      variant="groupLabel"
      color="mutedForeground"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

/** Rows on one card, divided by hairlines. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListGroupRow>
      ))}
    </View>
  );
}

interface RowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a ListGroup's card, for virtualized lists. */
export function ListGroupRow({
  isFirst,
  isLast,
  children,
}: RowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.card },
      ]}
    >
      <Separator isVisible={!isFirst} style={styles.separator} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.md, paddingBottom: 2 },
  firstRow: {
    borderTopLeftRadius: cornerRadius.card,
    borderTopRightRadius: cornerRadius.card,
  },
  // It adds no height, because FlashList ignores a change of one pixel when it recycles a row.
  separator: { position: 'absolute', top: 0, right: 0, left: 0 },
  lastRow: {
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
});
