import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';

interface Props {
  title: string;
  detail: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function SummaryCard({
  title,
  detail,
  accessory,
  children,
}: Props): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
            {detail}
          </AppText>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
