import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { AccountGroup } from '../components/settings/AccountGroup';
import { NotificationGroup } from '../components/settings/NotificationGroup';
import {
  SignOutSheet,
  type SignOutAction,
} from '../components/settings/SignOutSheet';
import {
  AppBar,
  GroupLabel,
  ListGroup,
  ListItem,
  Screen,
  ScrollColumn,
  SegmentedControl,
  TextButton,
} from '../components/ui';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { useUnsentCount } from '../hooks/useUnsentCount';
import { runInBackground } from '../utils/logging';
import { formatCount } from '../utils/text';

const APPEARANCE_SEGMENTS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const SIGN_OUT_ACTIONS: SignOutAction[] = ['signOut', 'deleteAccount'];

interface Props {
  onBack: () => void;
  onOpenNotifications: () => void;
  onOpenOutbox: () => void;
  onOpenAbout: () => void;
}

export function SettingsScreen({
  onBack,
  onOpenNotifications,
  onOpenOutbox,
  onOpenAbout,
}: Props): ReactNode {
  const { appearance } = useServices();
  const selectedAppearance = useStore(appearance);
  const unsentCount = useUnsentCount();
  const [openAction, setOpenAction] = useState<SignOutAction | null>(null);

  return (
    <Screen isEdgeToEdge>
      <AppBar title="Settings" onBack={onBack} />
      <ScrollColumn>
        <AccountGroup />

        <GroupLabel>New-response notifications</GroupLabel>
        <NotificationGroup onShowAll={onOpenNotifications} />

        <GroupLabel>Appearance</GroupLabel>
        <SegmentedControl
          radioGroupLabel="Appearance"
          segments={APPEARANCE_SEGMENTS}
          value={selectedAppearance}
          onChange={value =>
            runInBackground('setAppearance', appearance.setAppearance(value))
          }
        />

        <GroupLabel>App</GroupLabel>
        <ListGroup>
          <ListItem
            icon={Inbox}
            title="Outbox"
            detail={
              unsentCount === 0
                ? 'Nothing waiting'
                : formatCount(unsentCount, 'unsent response')
            }
            onPress={onOpenOutbox}
          />
          <ListItem
            icon={Info}
            title="About and privacy"
            onPress={onOpenAbout}
          />
          <ListItem
            icon={LogOut}
            title="Sign out"
            isDestructive
            onPress={() => setOpenAction('signOut')}
          />
        </ListGroup>
        <TextButton
          label="Delete account"
          variant="captionStrong"
          color="errorText"
          onPress={() => setOpenAction('deleteAccount')}
        />
      </ScrollColumn>

      {SIGN_OUT_ACTIONS.map(action => (
        <SignOutSheet
          key={action}
          action={action}
          isOpen={openAction === action}
          onClose={() => setOpenAction(null)}
          onOpenOutbox={() => {
            setOpenAction(null);
            onOpenOutbox();
          }}
        />
      ))}
    </Screen>
  );
}
