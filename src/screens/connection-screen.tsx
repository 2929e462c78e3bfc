import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConnectionBanner } from '@/components/common/connection-banner';
import { SessionActions } from '@/components/common/session-actions';
import { StatusBanner } from '@/components/common/status-banner';
import { ProtectionSection } from '@/components/connection/protection-section';
import { ServerSection } from '@/components/connection/server-section';
import { TrafficCard } from '@/components/connection/traffic-card';
import { isSwitchRunning } from '@/connection-status/connection-presentation';
import { useConnectionNotice } from '@/hooks/use-connection-notice';
import { useRuntime } from '@/hooks/use-runtime';
import { useSessionStatus } from '@/hooks/use-session-status';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useCompactWindow } from '@/ui/window-size';
import { isSessionActive } from '@/vpn/connection-state';

export function ConnectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { connection, services } = useRuntime();
  const state = useStore(connection.store);
  const isCompact = useCompactWindow();
  const isConnected = state.status === 'connected';
  // A switch that blocks traffic keeps the protection that the details describe.
  const hasDetails = isConnected || (isSwitchRunning(state) && state.isTrafficBlocked);

  const speedTestButton = services.config.speedTest && (
    <Button
      label={t('connectionDetails.testSpeed')}
      onPress={() => router.navigate('/speed-test')}
    />
  );
  // A short Home has no room for Snooze and Change server, so they take the footer here.
  const footer = isCompact ? <SessionActions /> : speedTestButton;

  return (
    <Screen variant="stack" title={t('connectionDetails.title')} footer={isConnected && footer}>
      {state.resumeAt === null && <SessionNotice isWeak={state.isWeak} />}
      {isSessionActive(state) ? <TrafficCard /> : <NoSession isSnoozed={state.resumeAt !== null} />}
      {hasDetails && (
        <>
          <ServerSection state={state} />
          <ProtectionSection />
        </>
      )}
      {isConnected && isCompact && speedTestButton}
    </Screen>
  );
}

function NoSession({ isSnoozed }: { isSnoozed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { connection } = useRuntime();
  const textKey = isSnoozed ? 'notices.snoozed' : 'connectionDetails.ended';
  const label = t(isSnoozed ? 'snooze.resume' : 'connection.connect');
  return (
    <EmptyState
      icon={ShieldOff}
      color={isSnoozed ? 'warning' : 'textTertiary'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label, onPress: () => connection.connect() }}
    />
  );
}

/** Says why no traffic flows, or why a change of server failed. */
function SessionNotice({ isWeak }: { isWeak: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const notice = useConnectionNotice();
  const sessionStatus = useSessionStatus();
  if (isWeak) {
    const message = t('connectionDetails.weakMessage');
    return (
      <Notice icon={Activity} color="warning" title={t('connection.weak')} message={message} />
    );
  }
  if (notice) {
    return <ConnectionBanner notice={notice} />;
  }
  return sessionStatus && <StatusBanner status={sessionStatus} />;
}
