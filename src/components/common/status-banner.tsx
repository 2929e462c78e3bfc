import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

import type { SessionStatus } from '@/connection-status/session-status';
import { Card } from '@/ui/card';
import { goHome } from '@/ui/go-back';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { opacity, useColors, withOpacity } from '@/ui/theme';

import { TONE_COLORS } from './tone-colors';

/** Leads to Home, which has the actions. Belongs in a screen's footer, where it moves no row. */
export function StatusBanner({ status }: { status: SessionStatus }): ReactElement {
  const color = TONE_COLORS[status.tone];
  const borderColor = withOpacity(useColors()[color], opacity.outline);
  return (
    <Card style={{ borderColor }}>
      <Row
        leading={<Icon icon={status.isTrafficBlocked ? ShieldBan : ShieldOff} color={color} />}
        title={status.title}
        description={status.cause}
        accessory={<Icon icon={ChevronRight} size={20} />}
        onPress={goHome}
      />
    </Card>
  );
}
