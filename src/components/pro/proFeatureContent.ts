import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ProFeature } from '../../services/entitlement/proFeatures';
import type { IconComponent } from '../ui';

interface ProFeatureContent {
  icon: IconComponent;
  /** Precedes "with Formfern Pro" when this feature opened the upgrade sheet. */
  headingPrefix: string;
  title: string;
  detail: string;
}

export const PRO_FEATURE_CONTENT: Record<ProFeature, ProFeatureContent> = {
  describe: {
    icon: Sparkles,
    headingPrefix: 'Describe it',
    title: 'AI drafting',
    detail: 'Say what you need, get a form',
  },
  kiosk: {
    icon: TabletSmartphone,
    headingPrefix: 'Run a kiosk',
    title: 'Kiosk mode',
    detail: 'Resets after every response',
  },
  offlineFill: {
    icon: WifiOff,
    headingPrefix: 'Fill offline',
    title: 'Offline filling',
    detail: 'Sends when you’re back online',
  },
  checkIn: {
    icon: UserCheck,
    headingPrefix: 'Check in',
    title: 'Guest check-in',
    detail: 'Tick off RSVPs at the door',
  },
  csvExport: {
    icon: Download,
    headingPrefix: 'Export CSV',
    title: 'CSV export',
    detail: 'Quiz scores included',
  },
  notifications: {
    icon: Bell,
    headingPrefix: 'Get notified',
    title: 'Notifications',
    detail: 'Know when an answer arrives',
  },
};
