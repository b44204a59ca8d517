import { useState, type ReactNode } from 'react';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { Form } from '../../forms/types';
import { logError } from '../../utils/logging';
import { ErrorView } from '../ErrorView';
import { Sheet, Skeleton, useWaitUntilSheetCloses } from '../ui';
import { QrCodeSkeleton } from './QrCode';
import { ShareOptions } from './ShareOptions';

interface Props {
  /** Null closes the sheet. */
  formId: string | null;
  onClose: () => void;
}

export function ShareSheet({ formId, onClose }: Props): ReactNode {
  const { platform, toasts } = useServices();
  const waitUntilSheetCloses = useWaitUntilSheetCloses();
  // The content stays during the closing animation.
  const [shownFormId, setShownFormId] = useState(formId);
  if (formId !== null && formId !== shownFormId) {
    setShownFormId(formId);
  }

  async function shareForm({ title, responderUri }: Form): Promise<void> {
    onClose();
    await waitUntilSheetCloses();
    try {
      await platform.sharing.shareLink({ title, url: responderUri });
    } catch (error) {
      logError('shareLink', error);
      toasts.showToast({ message: 'Couldn’t share the link.', isError: true });
    }
  }

  return (
    <Sheet isOpen={formId !== null} title="Share form" onClose={onClose}>
      {shownFormId !== null && (
        <ShareContent formId={shownFormId} onShare={shareForm} />
      )}
    </Sheet>
  );
}

interface ContentProps {
  formId: string;
  onShare: (form: Form) => void;
}

function ShareContent({ formId, onShare }: ContentProps): ReactNode {
  const { form, error, refetch } = useForm(formId);
  if (form) {
    return <ShareOptions form={form} onShare={() => onShare(form)} />;
  }
  return error ? (
    <ErrorView title="Couldn’t load the link" error={error} onRetry={refetch} />
  ) : (
    <>
      <QrCodeSkeleton />
      <Skeleton cardCount={1} lineCount={3} />
    </>
  );
}
