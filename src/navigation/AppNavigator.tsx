import type { ReactNode } from 'react';
import { AccountServicesProvider } from '../components/AccountServicesProvider';
import { useAppServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { SignInScreen } from '../screens/SignInScreen';
import { StackNavigator, type NavigatorProps } from './StackNavigator';

/** Chooses what is on screen from the state of the session. */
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
      {session.tokens ? (
        <StackNavigator initialState={initialState} />
      ) : (
        <SignInScreen isSessionExpired />
      )}
    </AccountServicesProvider>
  );
}
