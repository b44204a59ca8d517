import PartyPopper from 'lucide-react-native/icons/party-popper';
import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { ArrivalFilter } from '../../checkin/GuestListing';
import { Button, StatusView } from '../ui';

interface Props {
  isSearching: boolean;
  filter: ArrivalFilter;
  /** True when only `filter` keeps the list empty. */
  hasHiddenGuests: boolean;
  onShowAll: () => void;
  onAddWalkIn: () => void;
}

export function EmptyGuestList({
  isSearching,
  filter,
  hasHiddenGuests,
  onShowAll,
  onAddWalkIn,
}: Props): ReactNode {
  if (!hasHiddenGuests) {
    return (
      <StatusView
        icon={isSearching ? SearchX : Users}
        tone={isSearching ? 'neutral' : 'primary'}
        title={isSearching ? 'No matching guests' : 'No guests yet'}
        message={
          isSearching
            ? 'Check the spelling, or add them as a walk-in.'
            : 'Everyone who’s coming appears here.'
        }
      >
        <Button label="Add a walk-in" icon={UserPlus} onPress={onAddWalkIn} />
      </StatusView>
    );
  }
  // Offering a walk-in here would add a guest who is already on the list.
  if (isSearching) {
    return (
      <StatusView
        icon={UserCheck}
        title={
          filter === 'arrived' ? 'Not checked in yet' : 'Already checked in'
        }
        message="They’re on the list, under another tab."
      >
        <Button label="Show all" variant="secondary" onPress={onShowAll} />
      </StatusView>
    );
  }
  return filter === 'arrived' ? (
    <StatusView
      icon={Users}
      tone="neutral"
      title="No one’s here yet"
      message="Guests you check in appear here."
    />
  ) : (
    <StatusView
      icon={PartyPopper}
      title="Everyone’s here"
      message="Every guest on the list is checked in."
    />
  );
}
