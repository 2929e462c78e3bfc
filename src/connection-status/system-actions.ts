import type { TFunction } from 'i18next';

import type { SystemAction } from '@/native/system-integration';
import { isSessionActive, type ConnectionState } from '@/vpn/connection-state';

import { getConnectionNotice } from './connection-notice';
import {
  canSnooze,
  DEFAULT_SNOOZE_MINUTES,
  getSnoozePeriod,
  SIGN_IN_SNOOZE_MINUTES,
  SNOOZE_MINUTE_OPTIONS,
  type SnoozePeriod,
} from './snooze';
import type { StatusContext } from './status-context';

/** Android shows no more on a notification. */
const MAX_ACTION_COUNT = 3;

/** Returns the buttons of the status notification and of the alert, the most useful first. */
export function listSystemActions(state: ConnectionState, context: StatusContext): SystemAction[] {
  const snoozePeriod = getSnoozePeriod(state);
  const actions = snoozePeriod
    ? listSnoozedActions(snoozePeriod, context.t)
    : [...listNoticeActions(state, context), ...listSessionActions(state, context)];
  return actions.slice(0, MAX_ACTION_COUNT);
}

/** A notification has no menu, so it snoozes for the shortest time and then offers the others. */
function listSnoozedActions({ durationMs }: SnoozePeriod, t: TFunction): SystemAction[] {
  const extensions = SNOOZE_MINUTE_OPTIONS.map((minutes) => minutes - durationMs / 60_000)
    .filter((minutes) => minutes > 0)
    .map((minutes): SystemAction => ({
      command: 'snooze',
      label: t('snooze.addMinutesShort', { minutes }),
      snoozeMinutes: minutes,
    }));
  return [
    { command: 'connect', label: t('snooze.resume') },
    ...extensions,
    { command: 'disconnect', label: t('snooze.stayOff') },
  ];
}

/** The main action of Home's notice. One that needs a screen opens the app. */
function listNoticeActions(state: ConnectionState, context: StatusContext): SystemAction[] {
  const { t } = context;
  switch (getConnectionNotice(state, context)?.actions.at(-1)) {
    case undefined:
    case 'disconnect':
      return [];
    case 'retry':
      return [{ command: 'connect', label: t('common.retry') }];
    case 'signInToWifi':
      return [{ command: 'signInToWifi', label: t('notices.actions.signInToWifi') }];
    default:
      return [{ command: 'openApp', label: t('notices.actions.openApp') }];
  }
}

function listSessionActions(
  state: ConnectionState,
  { t, isLockdownEnabled }: StatusContext,
): SystemAction[] {
  if (!isSessionActive(state)) {
    // After an error, the notice's action replaces Connect.
    return state.status === 'idle' ? [{ command: 'connect', label: t('connection.connect') }] : [];
  }
  const actions: SystemAction[] = [{ command: 'disconnect', label: t('connection.disconnect') }];
  if (canSnooze(state, isLockdownEnabled)) {
    const snoozeMinutes =
      state.errorCode === 'captivePortal' ? SIGN_IN_SNOOZE_MINUTES : DEFAULT_SNOOZE_MINUTES;
    actions.push({ command: 'snooze', label: t('snooze.action'), snoozeMinutes });
  }
  if (state.status === 'connected') {
    actions.push({ command: 'changeServer', label: t('connection.changeServer') });
  }
  return actions;
}
