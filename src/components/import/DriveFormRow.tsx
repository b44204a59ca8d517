import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { getDisplayTitle } from '../../forms/formRef';
import type { DriveForm } from '../../hooks/useDriveForms';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStore';
import { formatDay } from '../../utils/time';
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
  const day = formatDay(form.modifiedAt).replace(/^(Today|Yesterday)$/, word =>
    word.toLowerCase(),
  );
  return (
    <ListItem
      icon={FileText}
      title={getDisplayTitle(form)}
      detail={`Edited ${day}`}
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
