import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, spacing, useTheme } from '../../theme';
import { formatNumber } from '../../utils/text';
import {
  AppText,
  Icon,
  ScreenFooter,
  Touchable,
  type IconComponent,
} from '../ui';

export interface PagerProps {
  index: number;
  count: number;
  onChangeIndex: (index: number) => void;
}

interface Props extends PagerProps {
  /** What a page shows, for the names of the buttons: "question". */
  pageName: string;
}

export function PagerFooter({
  pageName,
  index,
  count,
  onChangeIndex,
}: Props): ReactNode {
  const { colors } = useTheme();

  function renderButton(
    icon: IconComponent,
    label: string,
    targetIndex: number,
  ): ReactNode {
    return (
      <Touchable
        aria-label={`${label} ${pageName}`}
        disabled={targetIndex < 0 || targetIndex >= count}
        onPress={() => onChangeIndex(targetIndex)}
        style={[styles.button, { backgroundColor: colors.control }]}
      >
        <Icon icon={icon} />
      </Touchable>
    );
  }

  return (
    <ScreenFooter>
      <View style={styles.row}>
        {renderButton(ChevronLeft, 'Previous', index - 1)}
        <AppText
          variant="bodyStrong"
          isCentered
          isTabular
          aria-live="polite"
          style={styles.position}
        >
          {formatNumber(index + 1)} of {formatNumber(count)}
        </AppText>
        {renderButton(ChevronRight, 'Next', index + 1)}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  position: { flex: 1 },
  button: {
    width: 68,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
  },
});
