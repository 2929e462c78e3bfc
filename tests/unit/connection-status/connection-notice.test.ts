import { getConnectionNotice } from '@/connection-status/connection-notice';
import type { Settings } from '@/settings/settings-store';
import type { ConnectionState } from '@/vpn/connection-state';

import { createContext, createState, SNOOZED } from './status-fixtures';
import { NETWORKS } from '../../../dev/fakes/sample-networks';

const PAID = { selectedSource: 'premium' } as const;
const BEHIND_SIGN_IN_PAGE = {
  status: 'reconnecting',
  errorCode: 'captivePortal',
  isTrafficBlocked: true,
  network: NETWORKS.captiveWifi,
} as const;

function getNotice(fields: Partial<ConnectionState>, settings?: Partial<Settings>) {
  return getConnectionNotice(createState(fields), createContext(settings));
}

describe.each([
  ['noInternet', {}, /no internet/, 'retry'],
  ['serverListUnavailable', {}, /block the server list/, 'retry'],
  ['noServersReachable', {}, /block VPNs/, 'retry'],
  ['reconnectFailed', {}, /block VPNs/, 'retry'],
  ['noServersReachable', PAID, /needs UDP/, 'useFree'],
  ['reconnectFailed', PAID, /needs UDP/, 'useFree'],
  ['certificateInvalid', {}, /date may be wrong/, 'openDateSettings'],
  ['dnsUnreachable', {}, /DNS servers don't answer/, 'retry'],
  ['dnsUnreachable', { blockAds: true }, /ad filter's DNS/, 'turnOffAdBlocking'],
  ['operatorUnreachable', PAID, /Couldn't reach Premium servers/, 'retry'],
  ['noServersInCountry', {}, /No servers in this country/, 'useFastest'],
  ['connectionLost', { autoReconnect: false }, /Auto-reconnect is off/, 'retry'],
  ['engineFailure', {}, /Android couldn't start the VPN/, 'retry'],
  ['storageUnavailable', {}, /Couldn't read your settings/, 'openSettings'],
] as const)('%s with settings %j', (errorCode, settings, expectedCause, expectedAction) => {
  const blockedNotice = getNotice(
    { status: 'error', errorCode, isTrafficBlocked: true },
    settings,
  )!;
  const unblockedNotice = getNotice({ status: 'error', errorCode }, settings)!;

  test.each([
    ['blocked', blockedNotice],
    ['not blocked', unblockedNotice],
  ])('names the cause and its main action while %s', (_, { title, message, actions }) => {
    expect(`${title} ${message}`).toMatch(expectedCause);
    expect(actions.at(-1)).toBe(expectedAction);
  });

  test('says what happens to traffic', () => {
    expect(blockedNotice.message).toMatch(/^Internet is paused/);
    expect(unblockedNotice.message).toMatch(/^You aren't protected/);
  });
});

test.each([true, false])('a blocked error promises retries: autoReconnect %s', (autoReconnect) => {
  const state = { status: 'error', errorCode: 'reconnectFailed', isTrafficBlocked: true } as const;

  const notice = getNotice(state, { autoReconnect });

  expect(notice?.message.includes('keeps trying')).toBe(autoReconnect);
});

test.each([
  ['a first connect', { status: 'probing' }],
  ['a switch', { status: 'reconnecting', isSwitching: true }],
] as const)('%s that blocks traffic is no fault', (_, fields) => {
  expect(getNotice({ ...fields, isTrafficBlocked: true })).toBeNull();
});

test('a snooze is not called a pause', () => {
  expect(JSON.stringify(getNotice(SNOOZED))).not.toMatch(/pause/i);
});

describe('a Wi-Fi sign-in page', () => {
  test.each([
    ['idle', { network: NETWORKS.captiveWifi }],
    ['idle on mobile data', { network: NETWORKS.mobileWithCaptiveWifi }],
    ['connected on mobile data', { status: 'connected', network: NETWORKS.mobileWithCaptiveWifi }],
    ['snoozed', { ...SNOOZED, network: NETWORKS.captiveWifi }],
  ] as const)('is offered while %s', (_, fields) => {
    expect(getNotice(fields)?.actions.at(-1)).toBe('signInToWifi');
  });

  test('comes with a snooze while traffic is blocked', () => {
    expect(getNotice(BEHIND_SIGN_IN_PAGE)?.actions).toEqual(['snoozeForSignIn', 'signInToWifi']);
  });

  test("comes with Android's VPN settings under lockdown", () => {
    const context = { ...createContext(), isLockdownEnabled: true };

    const notice = getConnectionNotice(createState(BEHIND_SIGN_IN_PAGE), context);

    expect(notice?.actions).toEqual(['openVpnSettings', 'signInToWifi']);
  });
});
