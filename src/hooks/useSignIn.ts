import { useState } from 'react';
import { getErrorMessage } from '../services/api/errorMessages';
import {
  signInWithGoogle,
  type ConsentOutcome,
} from '../services/session/signIn';
import { logError } from '../utils/logging';
import { useAppServices } from './useServices';

const FAILURE_MESSAGES: Partial<Record<ConsentOutcome, string>> = {
  refused: 'Access to forms is needed to continue',
  partial:
    'Access to forms is needed to continue. Tick every box on Google’s page.',
};

interface SignIn {
  startSignIn: () => Promise<void>;
  isSigningIn: boolean;
  failureMessage: string | null;
}

export function useSignIn(): SignIn {
  const services = useAppServices();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function startSignIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      const outcome = await signInWithGoogle(services);
      setFailureMessage(FAILURE_MESSAGES[outcome] ?? null);
    } catch (error) {
      logError('signInWithGoogle', error);
      setFailureMessage(getErrorMessage(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { startSignIn, isSigningIn, failureMessage };
}
