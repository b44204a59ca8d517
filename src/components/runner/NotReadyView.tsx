import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from '../../forms/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Readiness } from '../../hooks/useReadiness';
import { useServices } from '../../hooks/useServices';
import type { Blocker } from '../../runner/readiness';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../theme';
import { openWebEditor } from '../editor/openWebEditor';
import { ErrorView } from '../ErrorView';
import {
  Button,
  FieldError,
  ListGroup,
  ListItem,
  Skeleton,
  StatusView,
} from '../ui';
import { KioskStartSkeleton } from './KioskStartSkeleton';

const BLOCKER_TEXTS: Record<Blocker, { title: string; detail: string }> = {
  signInRequired: {
    title: 'People must sign in',
    detail: 'In Google Forms, set who can respond to “Anyone with the link”.',
  },
  oneResponseOnly: {
    title: 'It allows one response each',
    detail: 'In Google Forms settings, turn off “Limit to 1 response”.',
  },
  fileUpload: {
    title: 'It asks for a file',
    detail: 'Delete the file upload question.',
  },
  verifiedEmail: {
    title: 'It collects verified emails',
    detail: 'In the form’s settings, let people type their email instead.',
  },
  responseCopy: {
    title: 'It always emails a copy',
    detail:
      'In Google Forms settings, turn off “Send responders a copy of their response”.',
  },
  unknownQuestion: {
    title: 'It has a question Formfern can’t show',
    detail: 'Delete that question, or share the form’s link instead.',
  },
  noQuestions: {
    title: 'It has no questions',
    detail: 'Add a question first.',
  },
  closed: {
    title: 'It isn’t accepting responses',
    detail: 'Turn on “Accepting responses”.',
  },
};

interface Props {
  readiness: Readiness;
  isInKioskSheet?: boolean;
}

/** Why a form cannot be collected yet: it is loading, it failed to load, or it must be changed. */
export function NotReadyView({ readiness, isInKioskSheet }: Props): ReactNode {
  const { form, blockers, error, isChecking, checkAgain } = readiness;
  if (!form || blockers.length === 0) {
    if (error && !isChecking) {
      return (
        <ErrorView
          title="Couldn’t check this form"
          error={error}
          onRetry={checkAgain}
        />
      );
    }
    return isInKioskSheet ? <KioskStartSkeleton /> : <Skeleton cardCount={3} />;
  }
  const isOnlyClosed = blockers.every(blocker => blocker === 'closed');
  if (isOnlyClosed && form.publishState !== 'legacy') {
    return <ClosedFormView form={form} />;
  }
  const blockerRows = blockers.map(blocker => (
    <ListItem
      key={blocker}
      layout={isInKioskSheet ? 'flush' : 'standard'}
      icon={Ban}
      iconTone="warning"
      {...BLOCKER_TEXTS[blocker]}
    />
  ));
  return (
    <View style={styles.container}>
      <View>
        <StatusView
          icon={CircleAlert}
          tone="warning"
          title="Not ready to collect"
          message="Google wouldn’t accept answers collected on this device."
        />
      </View>
      {isInKioskSheet ? (
        <View style={styles.flushRows}>{blockerRows}</View>
      ) : (
        <ListGroup>{blockerRows}</ListGroup>
      )}
      <View style={styles.actions}>
        <Button label="Check again" isBusy={isChecking} onPress={checkAgain} />
        <Button
          label="Open in Google Forms"
          variant="secondary"
          icon={ExternalLink}
          onPress={() => openWebEditor(form.editorUri)}
        />
        <FieldError message={error && getErrorMessage(error)} />
      </View>
    </View>
  );
}

function ClosedFormView({ form }: { form: Form }): ReactNode {
  const { publishing, responderRules } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      await publishing.setAcceptingResponses(form.formId, true);
      await responderRules.waitForLatestFetch(form.formId);
    },
  });
  const instruction = isOnline
    ? 'Reopen it to collect answers, here and through its link.'
    : 'Reconnect to reopen it.';
  return (
    <StatusView
      icon={Lock}
      tone={error ? 'error' : 'warning'}
      title={error ? 'Couldn’t reopen this form' : 'This form is closed'}
      message={error ? getErrorMessage(error) : instruction}
    >
      <Button
        label="Reopen form"
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={mutate}
      />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  flushRows: { gap: spacing.sm },
  actions: { gap: spacing.sm, paddingTop: spacing.lg },
});
