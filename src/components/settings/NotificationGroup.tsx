import Bell from 'lucide-react-native/icons/bell';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStore, useStoreSelector } from '../../hooks/useStore';
import { formatCount, formatNumber } from '../../utils/text';
import { AppText, ListGroup, ListItem } from '../ui';
import { NotificationRow } from './NotificationRow';
import { NotificationStatusBanner } from './NotificationStatusBanner';

const MAX_INLINE_FORM_COUNT = 5;

/** The switches of the most recent forms, and a row that opens the rest. */
export function NotificationGroup({
  onShowAll,
}: {
  onShowAll: () => void;
}): ReactNode {
  const { formList, watches } = useServices();
  const formRefs = useStore(formList);
  const enabledCount = useStoreSelector(
    watches,
    state => state.registrationsByFormId.size,
  );

  if (formRefs.length === 0) {
    return (
      <ListGroup>
        <ListItem
          icon={Bell}
          iconTone="neutral"
          title="No forms to follow"
          detail="Each form you add gets a switch here."
        />
      </ListGroup>
    );
  }
  return (
    <>
      <NotificationStatusBanner />
      <ListGroup>
        {formRefs.slice(0, MAX_INLINE_FORM_COUNT).map(formRef => (
          <NotificationRow key={formRef.formId} formRef={formRef} />
        ))}
        {formRefs.length > MAX_INLINE_FORM_COUNT && (
          <ListItem
            icon={List}
            title={`All ${formatCount(formRefs.length, 'form')}`}
            detail={`${formatNumber(enabledCount)} switched on`}
            onPress={onShowAll}
          />
        )}
      </ListGroup>
      {enabledCount > 0 && (
        <AppText variant="caption" color="mutedForeground">
          While the app is closed, you get an email instead, at most once an
          hour for each form.
        </AppText>
      )}
    </>
  );
}
