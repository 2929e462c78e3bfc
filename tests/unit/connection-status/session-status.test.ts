import { getSessionStatus } from '@/connection-status/session-status';

import { createContext, createState, SNOOZED } from './status-fixtures';

test.each(['idle', 'connected', 'disconnecting'] as const)('is null while %s', (status) => {
  expect(getSessionStatus(createState({ status }), createContext())).toBeNull();
});

test.each([
  [{ status: 'connecting' }, 'busy', 'Securing the link'],
  [{ status: 'reconnecting', isSwitching: true }, 'busy', 'Restarting the VPN'],
  [{ status: 'reconnecting', retryCount: 2 }, 'recovering', 'Reconnecting'],
  [{ status: 'reconnecting', errorCode: 'offline' }, 'recovering', 'Waiting for a network'],
  [{ status: 'error', errorCode: 'reconnectFailed' }, 'error', "Couldn't reconnect"],
] as const)('reports the blocked state %j as paused, with tone %s', (fields, tone, cause) => {
  const state = createState({ ...fields, isTrafficBlocked: true });

  const status = getSessionStatus(state, createContext());

  expect(status).toMatchObject({ title: 'Internet is paused', tone, cause });
});

test.each([
  [{ status: 'reconnecting', retryCount: 2 }, 'Reconnecting'],
  [{ status: 'error', errorCode: 'connectionLost' }, 'The connection dropped'],
  [{ errorCode: 'revoked' }, 'Another VPN took over.'],
  [SNOOZED, 'Snoozed until'],
] as const)('reports the unblocked state %j as not protected', (fields, cause) => {
  const status = getSessionStatus(createState(fields), createContext());

  expect(status).toMatchObject({ title: 'Not protected', cause: expect.stringContaining(cause) });
});
