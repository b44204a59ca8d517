import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { DriveForms } from '../../hooks/useDriveForms';
import { ErrorView } from '../ErrorView';
import { Skeleton, StatusView, TextButton } from '../ui';
import { ShowAllFormsCard } from './ShowAllFormsCard';

const NO_FORMS_STATUS = {
  icon: FolderOpen,
  title: 'No forms to pick yet',
  message: 'Forms from your Drive will be listed here.',
};
const NO_MATCH_STATUS = {
  icon: SearchX,
  title: 'No matching forms',
  message: 'Try another word from the form’s name.',
};

interface Props {
  drive: DriveForms;
  isSearching: boolean;
  /** False while the screen already offers "Show all my forms" elsewhere. */
  canOfferAllForms: boolean;
}

/** What follows the Drive rows: the loading, error, next-page, partial-access or empty state. */
export function DriveListStatus({
  drive,
  isSearching,
  canOfferAllForms,
}: Props): ReactNode {
  const isEmpty = drive.forms.length === 0;
  const emptyStatus = isSearching ? NO_MATCH_STATUS : NO_FORMS_STATUS;
  if (drive.isLoading) {
    return <Skeleton cardCount={isEmpty ? 4 : 1} />;
  }
  if (drive.error) {
    return (
      <ErrorView
        title="Couldn’t load your Drive"
        error={drive.error}
        onRetry={drive.retryRequest}
      />
    );
  }
  // Scrolling loads the next page too, but a page can be too short to scroll.
  if (drive.hasNextPage) {
    return <TextButton label="Show more" onPress={drive.loadNextPage} />;
  }
  if (!drive.canListAllForms && canOfferAllForms) {
    return (
      <ShowAllFormsCard
        title={isEmpty ? emptyStatus.title : 'Looking for another form?'}
        message="Only forms made with Formfern are listed. Google will ask you before it shows the rest."
      />
    );
  }
  return isEmpty && <StatusView {...emptyStatus} tone="neutral" />;
}
