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
  /** The upgrade sheet's heading when this feature opened it. */
  heading: string;
  title: string;
  detail: string;
}

export const PRO_FEATURE_CONTENT: Record<ProFeature, ProFeatureContent> = {
  describe: {
    icon: Sparkles,
    heading: 'Describe it with Formfern Pro',
    title: 'AI drafting',
    detail: 'Say what you need, get a form',
  },
  kiosk: {
    icon: TabletSmartphone,
    heading: 'Run a kiosk with Formfern Pro',
    title: 'Kiosk mode',
    detail: 'Resets after every response',
  },
  offlineFill: {
    icon: WifiOff,
    heading: 'Fill offline with Formfern Pro',
    title: 'Offline filling',
    detail: 'Sends when you’re back online',
  },
  checkIn: {
    icon: UserCheck,
    heading: 'Check in with Formfern Pro',
    title: 'Guest check-in',
    detail: 'Tick off RSVPs at the door',
  },
  csvExport: {
    icon: Download,
    heading: 'Export CSV with Formfern Pro',
    title: 'CSV export',
    detail: 'Quiz scores included',
  },
  notifications: {
    icon: Bell,
    heading: 'Get notified with Formfern Pro',
    title: 'Notifications',
    detail: 'Know when an answer arrives',
  },
};
