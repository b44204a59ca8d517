import { useMutation, useQuery } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pin from 'lucide-react-native/icons/pin';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReadiness } from '../../hooks/useReadiness';
import { useServices } from '../../hooks/useServices';
import { Button, FieldError, ListItem, Sheet, StatusView } from '../ui';
import { NotReadyView } from './NotReadyView';

const PINNING_TEXTS =
  Platform.OS === 'ios'
    ? {
        title: 'Turn on Guided Access',
        detail:
          'It keeps people out of your other apps. Find it in Settings, under Accessibility.',
      }
    : {
        title: 'Turn on screen pinning',
        detail:
          'It keeps people out of your other apps. Find it in Settings, under Security.',
      };

interface Props {
  formId: string;
  isOpen: boolean;
  onClose: () => void;
  onClosed: () => void;
}

/** Checks the form and the device, and explains the exit, before it locks the app. */
export function KioskStartSheet({ formId, ...sheetProps }: Props): ReactNode {
  const { kioskLock, platform } = useServices();
  const readiness = useReadiness(formId);
  const screenLock = useQuery({
    queryKey: ['hasScreenLock'],
    queryFn: () => platform.deviceUnlock.isAvailable(),
    gcTime: 0,
  });
  const start = useMutation({
    mutationFn: () => kioskLock.acquireLock(formId),
  });

  if (!screenLock.isPending && !screenLock.data) {
    return (
      <Sheet {...sheetProps} title="Kiosk" header={null}>
        <StatusView
          icon={LockKeyhole}
          tone="warning"
          title="Set up a screen lock first"
          message="Without one, anyone could leave the kiosk and read your forms. Add a PIN, fingerprint or face unlock in this device’s settings."
        >
          <Button
            label="Check again"
            variant="secondary"
            onPress={screenLock.refetch}
          />
        </StatusView>
      </Sheet>
    );
  }
  if (!readiness.runnableForm) {
    return (
      <Sheet {...sheetProps} title="Kiosk" header={null}>
        <NotReadyView readiness={readiness} isInKioskSheet />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title="Before you hand it over"
      footer={
        <>
          {start.isError && (
            <FieldError message="Couldn’t start the kiosk. Free up some space on this device and try again." />
          )}
          <Button
            label="Start kiosk"
            isBusy={start.isPending || screenLock.isPending}
            onPress={start.mutate}
          />
        </>
      }
    >
      <ListItem
        layout="flush"
        icon={LockKeyhole}
        title="To exit, hold the top right corner"
        detail="Hold it for 2 seconds, then use this device’s PIN, fingerprint or face."
      />
      <ListItem
        layout="flush"
        icon={RotateCcw}
        title="Blank for each person"
        detail="It resets after each response, or after 2 minutes without a touch. It works offline too."
      />
      <ListItem layout="flush" icon={Pin} {...PINNING_TEXTS} />
    </Sheet>
  );
}
