import type { IpLookup } from '@/api/ip-lookup';
import type { EventLog } from '@/diagnostics/event-log';
import type { PremiumAccess } from '@/premium/premium-access';
import type { ExcludedAppsStore } from '@/settings/excluded-apps-store';
import type { SettingsStore } from '@/settings/settings-store';
import type { Clock } from '@/time/clock';

import type { VpnEngine } from '../engine/vpn-engine';
import type { AvoidedServers } from '../search/avoided-servers';
import type { HandshakeBackoff } from '../search/handshake-backoff';
import type { ServerSearch, ServerSummary } from '../search/server-search';
import type { Report } from '../state-machine/tunnel-event';

export interface TaskServices {
  engine: VpnEngine;
  clock: Clock;
  settings: SettingsStore;
  excludedApps: ExcludedAppsStore;
  searches: Record<ServerSummary['source'], ServerSearch>;
  avoidedServers: AvoidedServers;
  handshakeBackoff: HandshakeBackoff;
  premium: PremiumAccess;
  ipLookup: IpLookup;
  eventLog: EventLog;
}

export interface TaskContext extends TaskServices {
  /** Aborted when the state that started the task is left. */
  signal: AbortSignal;
  /** Does nothing once `signal` is aborted. */
  sendReport(report: Report): void;
}
