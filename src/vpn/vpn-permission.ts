import type { SettingsStore } from '@/settings/settings-store';
import { saveInBackground } from '@/storage/save-in-background';

import { ConnectionError } from './connection-error';
import type { PermissionStatus, VpnEngine } from './engine/vpn-engine';
import type { Operation } from './operation';

export class VpnPermission {
  /** Shared, so that a connect that restarts behind the system dialog opens no second one. */
  private pendingRequest: Promise<PermissionStatus> | null = null;

  constructor(
    private readonly engine: VpnEngine,
    private readonly settings: SettingsStore,
  ) {}

  /** Asks the system every time, because the user can withdraw consent outside the app. */
  async requireGrant(operation: Operation): Promise<void> {
    let status = await operation.runStep(() => this.engine.checkPermission());
    if (status === 'notGranted') {
      operation.setState({ status: 'awaitingPermission' });
      status = await operation.runStep(() => this.showDialog());
    }

    saveInBackground(this.settings, { vpnPermissionGranted: status === 'granted' });
    if (status !== 'granted') {
      throw new ConnectionError(status === 'notGranted' ? 'permissionDenied' : status);
    }
  }

  private showDialog(): Promise<PermissionStatus> {
    this.pendingRequest ??= this.engine.requestPermission().finally(() => {
      this.pendingRequest = null;
    });
    return this.pendingRequest;
  }
}
