import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListX from 'lucide-react-native/icons/list-x';
import Share from 'lucide-react-native/icons/share';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { getDisplayTitle, type FormRef } from '../../forms/formRef';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { AppText, ListItem, Sheet } from '../ui';

interface Props {
  formRef: FormRef;
  isOpen: boolean;
  onClose: () => void;
  onOpenResponses: () => void;
  onShare: () => void;
  onCollect: () => void;
}

export function FormMenuSheet({
  formRef,
  isOpen,
  onClose,
  onOpenResponses,
  onShare,
  onCollect,
}: Props): ReactNode {
  const { formList, toasts } = useServices();
  const isOnline = useIsOnline();

  function removeForm(): void {
    onClose();
    formList.removeForm(formRef.formId);
    toasts.showToast({
      message: 'Removed from your list',
      action: { label: 'Undo', onPress: () => formList.putFormRef(formRef) },
    });
  }

  return (
    <Sheet isOpen={isOpen} title={getDisplayTitle(formRef)} onClose={onClose}>
      {formRef.isUnavailable ? (
        <AppText color="mutedForeground">
          This form was deleted from Google Drive, or is no longer shared with
          you.
        </AppText>
      ) : (
        <>
          <ListItem
            layout="flush"
            icon={ChartColumn}
            title="Responses"
            hint="Charts, answers and export"
            onPress={onOpenResponses}
          />
          <ListItem
            layout="flush"
            icon={Share}
            title="Share"
            hint="Link or QR code"
            onPress={onShare}
          />
          <ListItem
            layout="flush"
            icon={TabletSmartphone}
            title="Collect"
            hint="Kiosk, offline fill or check-in"
            onPress={onCollect}
          />
        </>
      )}
      <ListItem
        layout="flush"
        icon={ListX}
        title="Remove from list"
        detail={
          formRef.isUnavailable ? undefined : 'The form stays in your Drive'
        }
        isDestructive
        isDisabled={!isOnline}
        onPress={removeForm}
      />
    </Sheet>
  );
}
