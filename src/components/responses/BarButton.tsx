import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import type { Bar } from '../../responses/bars';
import { Touchable } from '../ui';

export interface ChartProps {
  bars: readonly Bar[];
  /** The count that is 100%. */
  totalCount: number;
}

interface Props {
  bar: Bar;
  /** The text equivalent of `children`. */
  description: string;
  isPressable?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Toggles the filter of `bar`. An empty bar has no respondents to show, so it is not a button. */
export function BarButton({
  bar,
  description,
  isPressable = true,
  style,
  children,
}: Props): ReactNode {
  const { isFilterApplied, toggleFilter } = useResponseView();
  if (bar.count === 0 || !isPressable) {
    return (
      <View accessible role="img" aria-label={description} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={description}
      aria-selected={isFilterApplied(bar.filter)}
      accessibilityHint="Shows only these respondents"
      onPress={() => toggleFilter(bar.filter)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
