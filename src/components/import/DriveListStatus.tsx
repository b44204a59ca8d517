import type { ReactNode } from 'react';
import type { DriveForms } from '../../hooks/useDriveForms';
import { ErrorView } from '../ErrorView';
import { AppText, Card, Skeleton, TextButton } from '../ui';

interface Props {
  drive: DriveForms;
  isSearching: boolean;
}

/** What follows the Drive rows: the loading, error, next-page or empty state. */
export function DriveListStatus({ drive, isSearching }: Props): ReactNode {
  const isEmpty = drive.forms.length === 0;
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
  return (
    isEmpty && (
      <Card>
        <AppText color="mutedForeground" isCentered>
          {isSearching ? 'No matching forms' : 'No forms to pick yet'}
        </AppText>
      </Card>
    )
  );
}
