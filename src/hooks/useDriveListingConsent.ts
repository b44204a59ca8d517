import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../services/api/errorMessages';
import {
  requestDriveListingScope,
  type ConsentOutcome,
} from '../services/session/signIn';
import { runInBackground } from '../utils/logging';
import { DRIVE_FORMS_QUERY_KEY } from './useDriveForms';
import { useServices } from './useServices';

const REFUSAL_MESSAGE =
  'Access wasn’t allowed. You can still paste a form’s edit link.';

const CONSENT_MESSAGES: Partial<Record<ConsentOutcome, string>> = {
  refused: REFUSAL_MESSAGE,
  partial: REFUSAL_MESSAGE,
  otherAccount: 'Choose the Google account that you’re signed in with.',
};

interface DriveListingConsent {
  requestConsent: (onGranted?: () => void) => void;
  isRequesting: boolean;
  failureMessage: string | undefined;
}

/** Asks for the scope that lists every form in Drive, and reloads the listing once it is granted. */
export function useDriveListingConsent(): DriveListingConsent {
  const services = useServices();
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => requestDriveListingScope(services),
    onSuccess: outcome => {
      if (outcome === 'granted') {
        runInBackground(
          'resetDriveForms',
          services.queryClient.resetQueries({
            queryKey: [DRIVE_FORMS_QUERY_KEY],
          }),
        );
      }
    },
  });
  return {
    requestConsent: onGranted =>
      mutate(undefined, {
        onSuccess: outcome => outcome === 'granted' && onGranted?.(),
      }),
    isRequesting: isPending,
    failureMessage: error
      ? getErrorMessage(error)
      : data && CONSENT_MESSAGES[data],
  };
}
