import type { LocationSelection } from '@/settings/location-selection';

import type { EngineEvent, PermissionStatus, TunnelResult } from '../engine/vpn-engine';
import type { SearchResult } from '../search/server-search';

export type TunnelEvent =
  | { type: 'connect' }
  | { type: 'changeServer' }
  | { type: 'dismissError' }
  /** The settings or the joined Wi-Fi have changed. The context has the new values. */
  | { type: 'contextChanged' }
  /** The screen came on, the app opened, the date was changed or the network was validated. */
  | { type: 'wokeUp' }
  | { type: 'subscriptionRenewed' }
  | { type: 'timerElapsed'; timer: TimerName }
  | { type: 'reported'; report: Report }
  | RedirectEvent
  | SessionEndEvent;

/** Each makes the attempt in progress obsolete. */
export type RedirectEvent =
  /** An always-on start. */
  | { type: 'restore' }
  | { type: 'locationSelected'; location: LocationSelection }
  /** The default network or its status has changed. */
  | { type: 'networkChanged'; isSameNetwork: boolean }
  | { type: 'subscriptionEnded' };

export type SessionEndEvent =
  | { type: 'disconnect' }
  | { type: 'snooze'; durationMs: number }
  | { type: 'revoked' }
  /** An engine call rejected. */
  | { type: 'engineFailed'; isInterfaceOpen: boolean };

export type TimerName = 'retry' | 'debounce' | 'silence' | 'hold' | 'switch' | 'autoStop';

export type ConsentResult = PermissionStatus | 'notShown' | 'otherVpnActive';

/** What the tunnel or a task reports. A task reports only to the state that started it. */
export type Report =
  | Extract<EngineEvent, { tunnelId: string }>
  | { type: 'consentResolved'; result: ConsentResult }
  | { type: 'batchStarted'; candidateCount: number }
  | { type: 'searchFinished'; result: SearchResult }
  | { type: 'serverAnswered'; isLastServer: boolean }
  /** `hasProbePassed`: the server answered a probe while the login was pending. */
  | { type: 'loginFinished'; result: TunnelResult; hasProbePassed: boolean }
  | { type: 'serverFoundDead' }
  | { type: 'sessionExpired' }
  | { type: 'publicIpResolved'; publicIp: string | null }
  | { type: 'engineSettled' };
