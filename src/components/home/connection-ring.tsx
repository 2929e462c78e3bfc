import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getConnectionPresentation } from '@/connection-status/connection-presentation';
import { formatCountdown, getSnoozePeriod, type SnoozePeriod } from '@/connection-status/snooze';
import { useNow } from '@/hooks/use-now';
import type { RingLayout } from '@/hooks/use-ring-layout';
import { useRuntime } from '@/hooks/use-runtime';
import { isStable, type ConnectionState } from '@/vpn/connection-state';

import { PowerButton, type PowerButtonProps } from './power-button';

interface ConnectionRingProps {
  state: ConnectionState;
  layout: RingLayout;
}

/** The power button, as it looks in `state`. */
export function ConnectionRing({ state, layout }: ConnectionRingProps): ReactElement {
  const { connection, statusContext } = useRuntime();
  const { tone, title, detail } = getConnectionPresentation(state, useStore(statusContext));
  const snoozePeriod = getSnoozePeriod(state);
  const buttonProps: PowerButtonProps = {
    title,
    detail,
    tone,
    isFilled: state.status === 'connected',
    isBusy: !isStable(state) || (state.status === 'connected' && state.isSwitching),
    layout,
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
