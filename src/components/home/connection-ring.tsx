import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getConnectionPresentation } from '@/connection-status/connection-presentation';
import { formatCountdown, getSnoozePeriod, type SnoozePeriod } from '@/connection-status/snooze';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useCompactWindow } from '@/ui/window-size';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

import { PowerButton, type PowerButtonProps } from './power-button';
import { TONE_COLORS } from '../common/tone-colors';

/** The power button, as it looks in `state`. */
export function ConnectionRing({ state }: { state: ConnectionState }): ReactElement {
  const { connection, statusContext } = useRuntime();
  const isCompact = useCompactWindow();
  const { tone, title, detail } = getConnectionPresentation(state, useStore(statusContext));
  const snoozePeriod = getSnoozePeriod(state);
  const buttonProps: PowerButtonProps = {
    title,
    detail,
    color: TONE_COLORS[tone],
    isFilled: state.status === 'connected',
    isBusy: !isStable(state) || (state.status === 'connected' && state.isSwitching),
    isCompact,
    onPress: () => connection.handleTap(),
  };
  return snoozePeriod ? (
    <SnoozedButton {...buttonProps} period={snoozePeriod} />
  ) : (
    <PowerButton {...buttonProps} />
  );
}

/** Holds the current time itself, so that a tick renders nothing else. */
function SnoozedButton({
  period,
  ...buttonProps
}: PowerButtonProps & { period: SnoozePeriod }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, period.resumeAtMs - useNow(1_000));
  const countdown = {
    text: t('snooze.countdown', { time: formatCountdown(remainingMs) }),
    remainingFraction: remainingMs / period.durationMs,
  };
  return <PowerButton {...buttonProps} countdown={countdown} />;
}
