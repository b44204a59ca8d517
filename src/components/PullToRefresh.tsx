import { useState, type ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useAppServices } from '../hooks/useServices';
import { getErrorMessage } from '../services/api/errorMessages';
import { useTheme } from '../theme';

// A ScrollView passes `style` and `children` to its refresh control on Android.
interface Props extends Pick<RefreshControlProps, 'style' | 'children'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. It spins until `onRefresh` settles, and shows a failure in a toast. */
export function PullToRefresh({
  onRefresh,
  ...scrollViewProps
}: Props): ReactNode {
  const { platform, toasts } = useAppServices();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      toasts.showToast({ message: getErrorMessage(error), isError: true });
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <platform.components.RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.mutedForeground}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.control}
    />
  );
}
