import type { LogEntry, LogEvent } from './event-log';

const MAX_ACTIVITY_COUNT = 8;

export type ActivityKind =
  | 'connected'
  | 'disconnected'
  | 'snoozed'
  | 'weak'
  | 'recovered'
  | 'serverLost'
  | 'switchFailed'
  | 'connectFailed'
  | 'listUnavailable'
  | 'noServerAnswered'
  | 'blocked'
  | 'otherVpn'
  | 'permissionMissing'
  | 'publicWifi'
  | 'privateWifi'
  | 'mobileData'
  | 'captivePortal'
  | 'offline'
  | 'storageFailed'
  | 'crashed';

export interface Activity {
  at: string;
  kind: ActivityKind;
  /** Set with the kind `connected`. */
  countryCode: string | null;
}

type EventOfType<Type> = Extract<LogEvent, { type: Type }>;

const KINDS_BY_WIFI = { public: 'publicWifi', private: 'privateWifi', none: 'mobileData' } as const;

const KINDS_BY_ERROR_CODE: Record<string, ActivityKind> = {
  revoked: 'otherVpn',
  otherVpnActive: 'otherVpn',
  otherVpnAlwaysOn: 'otherVpn',
  permissionDenied: 'permissionMissing',
  consentMissing: 'permissionMissing',
  serverListUnavailable: 'listUnavailable',
  noServersInCountry: 'noServerAnswered',
  noServersReachable: 'noServerAnswered',
  reconnectFailed: 'noServerAnswered',
  connectionLost: 'disconnected',
  noInternet: 'offline',
};

/** The causes with which a silent tunnel is given up. A dropped one logs a failure instead. */
const SILENCE_CAUSES = ['serverFoundDead', 'sessionExpired', 'silenceTimer'];

/** Returns the last events that mean something to a user, newest first. A repetition counts once. */
export function getRecentActivity(entries: LogEntry[]): Activity[] {
  const activities: Activity[] = [];
  for (const { at, event } of entries) {
    const kind = getActivityKind(event);
    const countryCode = kind === 'connected' && 'countryCode' in event ? event.countryCode : null;
    const previous = activities.at(-1);
    if (kind && (kind !== previous?.kind || countryCode !== previous.countryCode)) {
      activities.push({ at, kind, countryCode });
    }
  }
  return activities.slice(-MAX_ACTIVITY_COUNT).reverse();
}

function getActivityKind(event: LogEvent): ActivityKind | null {
  switch (event.type) {
    case 'transition':
      return getTransitionKind(event);
    case 'networkChanged':
      return event.status === 'online' ? KINDS_BY_WIFI[event.wifi] : event.status;
    case 'tunnelStalled':
      return 'weak';
    case 'tunnelResumed':
      return 'recovered';
    case 'failure':
      return getFailureKind(event);
    case 'javaScriptCrashed':
      return 'crashed';
  }
}

function getTransitionKind({
  state,
  cause,
  errorCode,
}: EventOfType<'transition'>): ActivityKind | null {
  const errorKind = errorCode === null ? undefined : KINDS_BY_ERROR_CODE[errorCode];
  switch (state) {
    case 'connected':
      return errorCode === null ? 'connected' : 'switchFailed';
    case 'snoozed':
    case 'blocked':
      return state;
    case 'disconnecting':
      return cause === 'revoked' ? 'otherVpn' : 'disconnected';
    case 'failed':
      return errorKind ?? 'connectFailed';
    case 'idle':
      return errorKind ?? null;
    default:
      return SILENCE_CAUSES.includes(cause) ? 'serverLost' : null;
  }
}

/** Failed probes and logins are routine, and only their outcome is shown. */
function getFailureKind({ operation }: EventOfType<'failure'>): ActivityKind | null {
  if (operation === 'storageRead' || operation === 'storageWrite') {
    return 'storageFailed';
  }
  return operation === 'tunnel' ? 'serverLost' : null;
}
