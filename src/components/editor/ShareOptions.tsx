import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Form } from '../../forms/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../theme';
import { Banner, Button, ButtonRow, FieldError, ListItem } from '../ui';
import { QrCode } from './QrCode';

interface Props {
  form: Form;
  onShare: () => void;
}

/** The responder link as a QR code, with its state and the ways to send it. */
export function ShareOptions({ form, onShare }: Props): ReactNode {
  const { platform, publishing } = useServices();
  const isOnline = useIsOnline();
  const copyMutation = useMutation({
    mutationFn: () => platform.clipboard.writeText(form.responderUri),
  });
  const openMutation = useMutation({
    mutationFn: () => publishing.setAcceptingResponses(form.formId, true),
  });
  const openAction = {
    label: openMutation.isPending ? 'Turning on…' : 'Turn on',
    onPress: openMutation.mutate,
  };

  return (
    <View style={styles.content}>
      <QrCode text={form.responderUri} label="QR code of the form’s link" />
      {form.acceptingResponses ? (
        <ListItem
          layout="flush"
          icon={Globe}
          title="People with the link"
          detail="Can answer, can’t edit"
        />
      ) : (
        <Banner
          icon={Lock}
          message="This form isn’t accepting responses."
          action={isOnline ? openAction : undefined}
          isInset
        />
      )}
      <FieldError
        message={openMutation.error && getErrorMessage(openMutation.error)}
      />
      <FieldError message={copyMutation.error && 'Couldn’t copy the link.'} />
      <ButtonRow>
        <Button
          label={copyMutation.isSuccess ? 'Copied' : 'Copy link'}
          icon={copyMutation.isSuccess ? Check : Link}
          variant="secondary"
          isFlexible
          onPress={copyMutation.mutate}
        />
        <Button label="Share" icon={Share} isFlexible onPress={onShare} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
});
