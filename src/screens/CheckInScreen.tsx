import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { AttendanceView } from '../components/checkin/AttendanceView';
import { CheckInSkeleton } from '../components/checkin/CheckInSkeleton';
import { FirstSetup } from '../components/checkin/FirstSetup';
import { ErrorView } from '../components/ErrorView';
import {
  AppBar,
  IconButton,
  Screen,
  ScrollingStatusView,
} from '../components/ui';
import { useAttendance } from '../hooks/useAttendance';
import { useAttendanceExport } from '../hooks/useAttendanceExport';
import { useGuestList } from '../hooks/useGuestList';
import { useProGate } from '../hooks/useProGate';

interface Props {
  formId: string;
  onBack: () => void;
  onAddWalkIn: () => void;
}

export function CheckInScreen({
  formId,
  onBack,
  onAddWalkIn,
}: Props): ReactNode {
  const guestList = useGuestList(formId);
  const { form, fields, setup, snapshot, refreshError } = guestList;
  const attendance = useAttendance(guestList);
  const { canExport, startExport } = useAttendanceExport(guestList, attendance);
  const requirePro = useProGate();
  const requestWalkIn = (): void => requirePro('checkIn', onAddWalkIn);

  function renderContent(): ReactNode {
    if (!form || !snapshot) {
      return refreshError ? (
        <ErrorView
          title="Couldn’t load the guest list"
          error={refreshError}
          onRetry={guestList.startRefresh}
        />
      ) : (
        <CheckInSkeleton />
      );
    }
    if (fields.length === 0 && form.emailCollection === 'off') {
      return (
        <ScrollingStatusView
          icon={Users}
          title="This form has no questions"
          message="Add one that asks for a name, then come back to check guests in."
        />
      );
    }
    return setup ? (
      <AttendanceView
        guestList={guestList}
        attendance={attendance}
        updatedAtMs={snapshot.updatedAtMs}
        onAddWalkIn={requestWalkIn}
      />
    ) : (
      <FirstSetup guestList={guestList} />
    );
  }

  return (
    <Screen isEdgeToEdge>
      <AppBar title="Check-in" onBack={onBack}>
        {form && setup && snapshot && (
          <>
            <IconButton
              icon={UserPlus}
              label="Add walk-in"
              onPress={requestWalkIn}
            />
            <IconButton
              icon={Download}
              label="Export attendance"
              isDisabled={!canExport}
              onPress={startExport}
            />
          </>
        )}
      </AppBar>
      {renderContent()}
    </Screen>
  );
}
