import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import { Badge, ListItem, Sheet } from '../ui';
import { KioskStartSheet } from './KioskStartSheet';

const COLLECT_MODES = [
  {
    feature: 'kiosk',
    icon: TabletSmartphone,
    title: 'Kiosk',
    detail: 'Take turns on this device',
  },
  {
    feature: 'offlineFill',
    icon: WifiOff,
    title: 'Offline fill',
    detail: 'Enter answers with no signal',
  },
  {
    feature: 'checkIn',
    icon: UserCheck,
    title: 'Check-in',
    detail: 'Mark guests as they arrive',
  },
] as const;

type CollectFeature = (typeof COLLECT_MODES)[number]['feature'];

interface Props {
  /** Null closes the sheet. Keep it mounted then: it also holds the kiosk's start sheet. */
  formId: string | null;
  onClose: () => void;
  onOpenOfflineFill: (formId: string) => void;
  onOpenCheckIn: (formId: string) => void;
}

export function CollectSheet({
  formId,
  onClose,
  onOpenOfflineFill,
  onOpenCheckIn,
}: Props): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  const [kioskSheet, setKioskSheet] = useState<{
    formId: string;
    isOpen: boolean;
  } | null>(null);

  function openMode(feature: CollectFeature): void {
    if (formId === null) {
      return;
    }
    const actions: Record<CollectFeature, () => void> = {
      kiosk: () => setKioskSheet({ formId, isOpen: true }),
      offlineFill: () => onOpenOfflineFill(formId),
      checkIn: () => onOpenCheckIn(formId),
    };
    onClose();
    requirePro(feature, actions[feature]);
  }

  return (
    <>
      <Sheet
        isOpen={formId !== null}
        title="Collect in person"
        onClose={onClose}
      >
        {COLLECT_MODES.map(({ feature, ...row }) => (
          <ListItem
            key={feature}
            {...row}
            layout="flush"
            accessory={isPro ? undefined : <Badge label="PRO" />}
            onPress={() => openMode(feature)}
          />
        ))}
      </Sheet>
      {kioskSheet && (
        <KioskStartSheet
          {...kioskSheet}
          onClose={() => setKioskSheet({ ...kioskSheet, isOpen: false })}
          onClosed={() => setKioskSheet(null)}
        />
      )}
    </>
  );
}
