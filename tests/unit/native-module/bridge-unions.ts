import type {
  AddShortcutResult,
  HeadlessTaskData,
  SystemAction,
  SystemStatus,
} from '@/native/system-integration';
import type {
  FailureReason,
  InterfaceConfig,
  NetworkState,
  PermissionStatus,
  WifiState,
} from '@/vpn/engine/vpn-engine';

/** The record makes the compiler require each member of `Union`. */
function listMembers<Union extends string>(members: Record<Union, true>) {
  return Object.keys(members).sort();
}

/** The string unions that Kotlin mirrors as enums. */
export const UNION_MEMBERS = {
  addShortcutResult: listMembers<AddShortcutResult>({
    added: true,
    alreadyAdded: true,
    requested: true,
    declined: true,
    unsupported: true,
    failed: true,
  }),
  command: listMembers<SystemAction['command'] | HeadlessTaskData['command']>({
    connect: true,
    disconnect: true,
    snooze: true,
    changeServer: true,
    openApp: true,
    signInToWifi: true,
    restore: true,
    awaitStable: true,
  }),
  failureReason: listMembers<FailureReason>({
    unreachable: true,
    timeout: true,
    certificateInvalid: true,
    certificateMismatch: true,
    protocolError: true,
    connectionClosed: true,
    cancelled: true,
    tlsTimeout: true,
    loginRejected: true,
    noAddress: true,
    noTraffic: true,
    dnsUnanswered: true,
  }),
  interfaceScope: listMembers<InterfaceConfig['scope']>({ allApps: true, ownApp: true }),
  networkStatus: listMembers<NetworkState['status']>({
    online: true,
    offline: true,
    captivePortal: true,
  }),
  permissionStatus: listMembers<PermissionStatus | 'notShown'>({
    granted: true,
    notGranted: true,
    otherVpnAlwaysOn: true,
    notShown: true,
  }),
  signIn: listMembers<WifiState['signIn']>({ none: true, required: true, completed: true }),
  tone: listMembers<SystemStatus['tone']>({
    idle: true,
    busy: true,
    connected: true,
    recovering: true,
    error: true,
  }),
};
