import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { FASTEST } from '@/settings/settings-store';
import { FlagBadge, IconBadge } from '@/ui/badge';
import { useLargeText } from '@/ui/use-large-text';

/** `country` is a country code or `FASTEST`. Large text needs the badge's width for the name. */
export function LocationBadge({ country }: { country: string }): ReactElement | null {
  if (useLargeText()) {
    return null;
  }
  return country === FASTEST ? <IconBadge icon={Zap} /> : <FlagBadge countryCode={country} />;
}
