import type { ReactNode } from 'react';
import { AccountServicesProvider } from '../components/AccountServicesProvider';
import { useAppServices, useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { KioskScreen } from '../screens/KioskScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StackNavigator, type NavigatorProps } from './StackNavigator';

/** Chooses what is on screen from the state of the session and the kiosk lock. */
export function AppNavigator({ initialState }: NavigatorProps): ReactNode {
  const session = useStore(useAppServices().session);
  if (!session) {
    return <SignInScreen />;
  }
  return (
    <AccountServicesProvider
      key={session.account.providerUserId}
      initialAccount={session.account}
    >
      <KioskGuard>
        {session.tokens ? (
          <StackNavigator initialState={initialState} />
        ) : (
          <SignInScreen isSessionExpired />
        )}
      </KioskGuard>
    </AccountServicesProvider>
  );
}

/** While the lock is held, `children` are not mounted, so no gesture or link can reach them. */
function KioskGuard({ children }: { children: ReactNode }): ReactNode {
  const kioskFormId = useStore(useServices().kioskLock);
  return kioskFormId === null ? children : <KioskScreen formId={kioskFormId} />;
}
