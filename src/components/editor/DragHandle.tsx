import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import Svg, { Path } from 'react-native-svg';
import { MIN_TOUCH_TARGET, useTheme } from '../../theme';

const GRIP_SIZE = 18;
// Six dots in one path. Lucide's icon would mount six SVG elements in every row.
const GRIP_PATH = 'M9 5h.01M15 5h.01M9 12h.01M15 12h.01M9 19h.01M15 19h.01';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  /** The name of the row. */
  label: string;
  /** Serves the screen reader's actions, with -1 or 1. */
  onMoveBy: (offset: number) => void;
  isDisabled?: boolean;
}

/** Starts the drag of a SortableList's row. */
export function DragHandle({ label, onMoveBy, isDisabled }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Sortable.Handle mode={isDisabled ? 'non-draggable' : 'draggable'}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${label}`}
        aria-disabled={isDisabled}
        accessibilityActions={isDisabled ? [] : MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Svg width={GRIP_SIZE} height={GRIP_SIZE} viewBox="0 0 24 24">
          <Path
            d={GRIP_PATH}
            stroke={isDisabled ? colors.switchTrack : colors.mutedForeground}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
