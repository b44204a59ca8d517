import { useRef, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';

const PULL_DISTANCE = 70;
const WRAPPER_STYLE = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
} as const;

/** Pull to refresh with a mouse or a finger. react-native-web passes the scroll view as children. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps): ReactNode {
  const startY = useRef<number | null>(null);

  function startPull(wrapper: HTMLElement, y: number): void {
    startY.current = wrapper.lastElementChild?.scrollTop === 0 ? y : null;
  }

  function endPull(y: number): void {
    if (
      startY.current !== null &&
      y - startY.current > PULL_DISTANCE &&
      !refreshing
    ) {
      onRefresh?.();
    }
    startY.current = null;
  }

  return (
    <div
      style={WRAPPER_STYLE}
      onPointerDownCapture={event =>
        startPull(event.currentTarget, event.clientY)
      }
      onMouseUpCapture={event => endPull(event.clientY)}
      onTouchEndCapture={event => endPull(event.changedTouches[0]!.clientY)}
    >
      {refreshing && (
        <ActivityIndicator
          aria-label="Refreshing"
          color={tintColor}
          style={styles.spinner}
        />
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ spinner: { paddingTop: 16 } });
