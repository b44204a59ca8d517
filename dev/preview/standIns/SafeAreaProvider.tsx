import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

// A phone with a notch and a home indicator, and a small one with only a status bar.
const TALL_PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_TALL_PHONE_HEIGHT = 670;

export function SafeAreaProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={
          height < MIN_TALL_PHONE_HEIGHT
            ? SMALL_PHONE_INSETS
            : TALL_PHONE_INSETS
        }
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
