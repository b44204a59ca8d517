import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getItemPoints } from '../../forms/points';
import type { Item } from '../../forms/types';
import { iconSize } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText, Icon } from '../ui';
import { getTypeLabel } from './itemLabels';

interface Props {
  item: Item;
  /** Puts the points on their own line. */
  isStacked?: boolean;
}

/** "Multiple choice · 5 pts", after the type's icon. */
export function ItemTypeLine({ item, isStacked }: Props): ReactNode {
  const { label, icon } = getTypeLabel(item);
  const points = getItemPoints(item);
  const details = [
    label,
    points > 0 && formatCount(points, 'pt'),
    item.kind === 'unsupported' && 'Read-only',
  ];
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={iconSize.small} color="mutedForeground" />
      <AppText variant="caption" color="mutedForeground" style={styles.text}>
        {details.filter(Boolean).join(isStacked ? '\n' : ' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
