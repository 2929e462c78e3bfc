import type { LucideIcon } from 'lucide-react-native';
import Network from 'lucide-react-native/icons/network';
import Printer from 'lucide-react-native/icons/printer';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Split from 'lucide-react-native/icons/split';

import type { ProtectionTopic } from '@/connection-status/protection';

export const EXCEPTION_ICONS: Record<ProtectionTopic, LucideIcon> = {
  killSwitch: ShieldOff,
  ipv6: Network,
  localNetwork: Printer,
  excludedApps: Split,
};
