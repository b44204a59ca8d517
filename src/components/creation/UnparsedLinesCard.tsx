import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { iconSize, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Card, Icon, IconButton, TextButton } from '../ui';

const INITIAL_LINE_COUNT = 3;
const LINES_PER_PAGE = 20;

interface Props {
  lines: readonly string[];
  onAddLine: (line: string, index: number) => void;
  onDismissLine: (index: number) => void;
}

export function UnparsedLinesCard({
  lines,
  onAddLine,
  onDismissLine,
}: Props): ReactNode {
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Icon
            icon={TriangleAlert}
            size={iconSize.small}
            color="warningText"
          />
          <AppText role="heading" variant="bodyStrong" style={styles.text}>
            {formatCount(lines.length, 'line')} to review
          </AppText>
        </View>
        <AppText variant="caption" color="mutedForeground">
          This text didn’t fit a question. It’s left out unless you add it.
        </AppText>
      </View>
      {lines.slice(0, visibleCount).map((line, index) => (
        <View
          key={index}
          style={[styles.row, { borderTopColor: colors.separator }]}
        >
          <AppText selectable style={[styles.text, styles.line]}>
            {line}
          </AppText>
          <IconButton
            icon={Plus}
            label={`Add as a question: ${line}`}
            color="primaryText"
            onPress={() => onAddLine(line, index)}
          />
          <IconButton
            icon={X}
            label={`Leave out: ${line}`}
            color="mutedForeground"
            onPress={() => onDismissLine(index)}
          />
        </View>
      ))}
      {lines.length > visibleCount && (
        <TextButton
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
  line: { paddingVertical: spacing.md },
});
