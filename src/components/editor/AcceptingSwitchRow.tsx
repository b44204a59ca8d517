import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { getErrorMessage } from '../../services/api/errorMessages';
import { contentColumn, spacing } from '../../theme';
import { AppText, Spinner, Switch, TextButton } from '../ui';
import { openWebEditor } from './openWebEditor';

interface Props {
  formId: string;
  isDisabled: boolean;
}

export function AcceptingSwitchRow({ formId, isDisabled }: Props): ReactNode {
  const { formCache, publishing, toasts } = useServices();
  const form = useStoreSelector(formCache, forms => forms.get(formId));
  const { mutate, isPending, variables } = useMutation({
    // Mutations with one scope run in order, so the last toggle wins.
    scope: { id: `publishState/${formId}` },
    mutationFn: (isAccepting: boolean) =>
      publishing.setAcceptingResponses(formId, isAccepting),
    onError: (error, isAccepting) =>
      toasts.showToast({
        message: `Couldn’t ${isAccepting ? 'open' : 'close'} the form. ${getErrorMessage(error)}`,
        isError: true,
      }),
  });
  if (!form) {
    return null;
  }

  return (
    <View style={styles.row}>
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        Accepting responses
      </AppText>
      {isPending && <Spinner label="Saving" />}
      {form.publishState === 'legacy' ? (
        <TextButton
          label="Google Forms"
          accessibleName="Open or close this form in Google Forms"
          icon={ExternalLink}
          variant="captionStrong"
          onPress={() => openWebEditor(form.editorUri)}
        />
      ) : (
        <Switch
          label="Accepting responses"
          value={isPending ? variables : form.acceptingResponses}
          isDisabled={isDisabled}
          onChange={mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
});
