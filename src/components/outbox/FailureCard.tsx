import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { AppText, Badge, Card, IconButton, Touchable } from '../ui';

interface Props {
  title: string;
  detail: string;
  explanation?: string;
  onOpen?: () => void;
  onDelete: () => void;
  /** Compact buttons. Without them, the explanation sits beside Delete. */
  children?: ReactNode;
}

export function FailureCard({
  title,
  detail,
  explanation,
  onOpen,
  onDelete,
  children,
}: Props): ReactNode {
  const header = (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedForeground">
          {detail}
        </AppText>
      </View>
      <Badge label="Failed" tone="error" />
    </View>
  );
  const explanationText = explanation ? (
    <AppText variant="caption">{explanation}</AppText>
  ) : null;
  return (
    <Card style={styles.card}>
      {onOpen ? <Touchable onPress={onOpen}>{header}</Touchable> : header}
      {children ? explanationText : null}
      <View style={styles.footer}>
        <View style={styles.buttons}>{children ?? explanationText}</View>
        <IconButton
          icon={Trash2}
          label="Delete"
          color="errorText"
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: -spacing.md,
  },
  buttons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
