import { useCallback, type ReactNode } from 'react';
import { startAppServices } from '../composition/startAppServices';
import { AppServicesContext, useAppServices } from '../hooks/useServices';
import {
  useStartedServices,
  type StartServices,
} from '../hooks/useStartedServices';
import { useStore } from '../hooks/useStore';
import type { PlatformServices } from '../platform/PlatformServices';
import type { AppServices } from '../services/serviceContext';
import { ThemeProvider } from '../theme';
import { LaunchView } from './LaunchView';

interface Props {
  platform: PlatformServices;
  children: ReactNode;
}

export function AppServicesProvider({ platform, children }: Props): ReactNode {
  const services = useStartedServices(
    useCallback<StartServices<AppServices>>(
      onDispose => startAppServices(platform, onDispose),
      [platform],
    ),
  );
  if (!services) {
    return <LaunchView />;
  }
  return (
    <AppServicesContext value={services}>
      <StoredThemeProvider>{children}</StoredThemeProvider>
    </AppServicesContext>
  );
}

function StoredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStore(useAppServices().appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
