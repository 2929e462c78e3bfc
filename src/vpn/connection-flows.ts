import type { PremiumAccess } from '@/premium/premium-access';
import type { ServerList } from '@/servers/server-list';
import { FRESH_LIST_MAX_AGE_MS } from '@/servers/server-list-cache';
import {
  getLocationSelection,
  isSameLocation,
  type LocationSelection,
} from '@/settings/location-selection';
import type { SettingsStore } from '@/settings/settings-store';
import { saveInBackground } from '@/storage/save-in-background';
import type { Clock } from '@/time/clock';

import { catchErrorCode } from './connection-error';
import type { ConnectionErrorCode } from './connection-state';
import type { VpnEngine } from './engine/vpn-engine';
import type { Operation } from './operation';
import { getMaxListAgeMs, RETRY_DELAYS_MS } from './retry-policy';
import { createGatewaySearch } from './search/gateway-search';
import { createRelaySearch } from './search/relay-search';
import type { ServerSearch, TunnelTarget } from './search/server-search';
import type { TunnelDriver } from './tunnel-driver';
import { VpnPermission } from './vpn-permission';
import type { VpnSession } from './vpn-session';

export interface ConnectionFlowDependencies {
  engine: VpnEngine;
  settings: SettingsStore;
  serverList: ServerList;
  premium: PremiumAccess;
  clock: Clock;
}

interface SearchOptions {
  maxListAgeMs?: number;
  onBatchStart?: (candidateCount: number) => void;
  prepareTunnelStart?: () => Promise<void>;
}

/** The multi-step paths to `connected`. Each flow ends in a stable state unless it is cancelled. */
export class ConnectionFlows {
  private readonly settings: SettingsStore;
  private readonly permission: VpnPermission;
  private readonly searches: Record<TunnelTarget['source'], ServerSearch>;

  constructor(
    dependencies: ConnectionFlowDependencies,
    private readonly session: VpnSession,
    private readonly driver: TunnelDriver,
  ) {
    this.settings = dependencies.settings;
    this.permission = new VpnPermission(dependencies.engine, dependencies.settings);
    this.searches = {
      free: createRelaySearch(dependencies),
      premium: createGatewaySearch(dependencies),
    };
  }

  /** loadingList, probing, awaitingPermission if needed, connecting, connected. */
  async connect(operation: Operation): Promise<void> {
    await this.session.enterLoadingList(operation);
    if (!isOnline(operation)) {
      return this.session.enterWaitingForNetwork(operation);
    }
    // A restarted connect still holds the previous attempt's interface and tunnel.
    await this.session.releaseTraffic(operation);

    const errorCode = await this.connectToSelectedLocation(operation, {
      onBatchStart: (candidateCount) => operation.setState({ status: 'probing', candidateCount }),
      prepareTunnelStart: async () => {
        await this.permission.requireGrant(operation);
        operation.setState({ status: 'connecting' });
      },
    });
    if (errorCode === 'permissionDenied' || errorCode === 'otherVpnAlwaysOn') {
      await this.session.enterIdle(operation, errorCode);
    } else if (errorCode) {
      await this.session.enterError(operation, errorCode);
    }
  }

  async recoverFromDrop(operation: Operation): Promise<void> {
    if (!this.settings.getState().autoReconnect) {
      return this.session.enterError(operation, 'connectionLost');
    }
    const { serverId, serverSource } = operation.state;
    await this.session.enterReconnecting(operation);
    if (!isOnline(operation)) {
      return this.session.enterWaitingForNetwork(operation);
    }
    if (serverId && serverSource) {
      this.searches[serverSource].recordFailure(serverId);
    }
    await this.retryWithBackoff(operation);
  }

  /** For a cause that says nothing against the last server: a new network, a setting, Retry. */
  async reconnectAtOnce(operation: Operation): Promise<void> {
    const { killSwitch, autoReconnect } = this.settings.getState();
    const hadFailed = operation.state.status === 'error';
    await this.session.enterReconnecting(operation);
    if (!isOnline(operation)) {
      return this.session.enterWaitingForNetwork(operation);
    }
    if (killSwitch) {
      await this.session.applyKillSwitch(operation);
    }
    if (!hadFailed && (await this.tryLastServer(operation))) {
      return;
    }

    const errorCode = await this.connectToSelectedLocation(operation, {
      maxListAgeMs: getMaxListAgeMs(0),
    });
    if (errorCode && autoReconnect && isRetryable(errorCode)) {
      await this.retryWithBackoff(operation);
    } else if (errorCode) {
      await this.session.enterError(operation, errorCode);
    }
  }

  async applySettingsWhileConnected(operation: Operation): Promise<void> {
    const currentLocation = this.session.lastConnection?.location;
    if (currentLocation && !isSameLocation(currentLocation, this.settings.getState())) {
      await this.switchLocation(operation, currentLocation);
    } else if (this.driver.isInterfaceOutdated()) {
      await this.reconnectAtOnce(operation);
    } else {
      operation.setState({ errorCode: null, requestedCountry: null });
    }
  }

  /** Keeps the current tunnel until a server in the selected location has answered. */
  private async switchLocation(
    operation: Operation,
    currentLocation: LocationSelection,
  ): Promise<void> {
    const errorCode = await this.connectToSelectedLocation(operation, {
      prepareTunnelStart: () => this.session.enterReconnecting(operation),
    });
    if (!errorCode) {
      return;
    }

    const requestedCountry = this.settings.getState().selectedCountry;
    saveInBackground(this.settings, currentLocation);
    // The previous tunnel is gone if a server answered the probe and then failed the login.
    if (operation.state.status !== 'connected' || this.driver.isInterfaceOutdated()) {
      await this.reconnectAtOnce(operation);
    }
    if (operation.state.status === 'connected') {
      operation.setState({ errorCode, requestedCountry });
    }
  }

  private async retryWithBackoff(operation: Operation): Promise<void> {
    let errorCode: ConnectionErrorCode | null = null;
    for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
      const retryCount = index + 1;
      operation.setState({ retryCount });
      await this.session.applyKillSwitch(operation);
      await operation.sleep(delayMs);

      errorCode = await this.connectToSelectedLocation(operation, {
        maxListAgeMs: getMaxListAgeMs(retryCount),
      });
      if (!errorCode) {
        return;
      }
      if (!isRetryable(errorCode)) {
        return this.session.enterError(operation, errorCode);
      }
    }
    // `noServersInCountry` lets Home offer Fastest. The country never changes unasked.
    const finalErrorCode = errorCode === 'noServersInCountry' ? errorCode : 'reconnectFailed';
    await this.session.enterError(operation, finalErrorCode);
  }

  private async tryLastServer(operation: Operation): Promise<boolean> {
    const { lastConnection } = this.session;
    const location = getLocationSelection(this.settings.getState());
    if (!lastConnection?.target || !isSameLocation(lastConnection.location, location)) {
      return false;
    }
    const result = await this.session.startTunnel(operation, lastConnection.target, location);
    return result.ok;
  }

  /** Resolves to null once connected, or to the reason why no server worked. */
  private connectToSelectedLocation(
    operation: Operation,
    { maxListAgeMs = FRESH_LIST_MAX_AGE_MS, onBatchStart, prepareTunnelStart }: SearchOptions,
  ): Promise<ConnectionErrorCode | null> {
    const location = getLocationSelection(this.settings.getState());
    return operation.runStep(() =>
      catchErrorCode(
        this.searches[location.selectedSource].connectToBest({
          operation,
          selectedCountry: location.selectedCountry,
          maxListAgeMs,
          onBatchStart: (candidateCount) => onBatchStart?.(candidateCount),
          startTunnel: async (target) => {
            await prepareTunnelStart?.();
            return this.session.startTunnel(operation, target, location);
          },
        }),
      ),
    );
  }
}

function isOnline(operation: Operation): boolean {
  return operation.state.network.status === 'online';
}

function isRetryable(errorCode: ConnectionErrorCode): boolean {
  return errorCode !== 'subscriptionExpired';
}
