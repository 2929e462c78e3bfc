import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeIp } from '@/connection-status/connection-presentation';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatDuration } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Stat, StatStrip } from '@/ui/stat-strip';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ValueRow } from '@/ui/value-row';
import type { ConnectionState } from '@/vpn/connection-state';

interface StatsProps {
  state: ConnectionState;
  /** Shows only the address, in a lower card. */
  isSingleLine: boolean;
}

/** The address that websites see without the tunnel. Mount it only while idle. */
export function IdleStats({ state: { network }, isSingleLine }: StatsProps): ReactElement {
  const { t } = useTranslation();
  const { ipLookup } = useRuntime().services;
  // A key per mount, so that no answer or request from before a session is reused after it.
  const mountId = useId();
  const query = useQuery({
    queryKey: ['deviceIp', mountId, network.networkId, network.status],
    queryFn: () => ipLookup.getPublicIp(),
    gcTime: 0,
  });
  const value = describeIp(query.isSuccess ? query.data : null, query.isPending, t);
  return isSingleLine ? (
    <Card>
      <ValueRow label={t('home.yourIp')} value={value} />
    </Card>
  ) : (
    <StatStrip>
      <Stat label={t('home.yourIp')} value={value} />
    </StatStrip>
  );
}

/** The session's address and timer. It opens the Connection screen. */
export function SessionStats({ state, isSingleLine }: StatsProps): ReactElement {
  const { t } = useTranslation();
  const ipProps = {
    label: t('home.publicIp'),
    value: describeIp(state.publicIp, state.isPublicIpPending, t),
  };
  const linkProps = {
    accessibilityHint: t('home.openDetails'),
    onPress: () => router.navigate('/connection'),
  };
  const chevron = <Icon icon={ChevronRight} color="textSecondary" />;
  return (
    <Card>
      {isSingleLine ? (
        <ValueRow {...ipProps} {...linkProps} accessory={chevron} />
      ) : (
        // The label leaves the timer out, or TalkBack would read the card again on each tick.
        <Touchable
          {...linkProps}
          aria-label={`${ipProps.label}, ${ipProps.value}`}
          style={styles.link}
        >
          <View style={styles.stats}>
            <Stat {...ipProps} />
            {state.since !== null && <SessionTimer since={state.since} />}
          </View>
          {chevron}
        </Touchable>
      )}
    </Card>
  );
}

/** Holds the current time itself, so that a tick renders nothing else. */
function SessionTimer({ since }: { since: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(1_000);
  return <Stat label={t('home.session')} value={formatDuration(nowMs - Date.parse(since))} />;
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  stats: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
