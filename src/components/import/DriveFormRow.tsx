import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { getDisplayTitle } from '../../forms/formRef';
import type { DriveForm } from '../../hooks/useDriveForms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { formatInlineDay } from '../../utils/time';
import { Badge, ListItem, Spinner } from '../ui';

interface Props {
  form: DriveForm;
  isImporting: boolean;
  onPress: () => void;
}

export function DriveFormRow({ form, isImporting, onPress }: Props): ReactNode {
  const { formList } = useServices();
  const isOnline = useIsOnline();
  const formRef = useStoreSelector(formList, () =>
    formList.getFormRef(form.formId),
  );
  return (
    <ListItem
      icon={FileText}
      title={getDisplayTitle(form)}
      detail={`Edited ${formatInlineDay(form.modifiedAt)}`}
      accessory={
        isImporting ? (
          <Spinner label="Importing" />
        ) : (
          formRef && <Badge label="Added" tone="neutral" />
        )
      }
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}
