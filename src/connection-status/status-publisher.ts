import type { SystemIntegration, SystemLabels, SystemStatus } from '@/native/system-integration';
import type { ReadonlyStore } from '@/storage/persistent-store';
import type { ConnectionState } from '@/vpn/connection-state';

import { createChangeSender } from './change-sender';
import type { StatusContext } from './status-context';
import { getSystemLabels, getSystemStatus } from './system-status';

interface Dependencies {
  system: SystemIntegration;
  connectionStore: ReadonlyStore<ConnectionState>;
  statusContext: ReadonlyStore<StatusContext>;
}

/** Keeps the tile, the widget and the notification current for the life of the runtime. */
export function startStatusPublisher({
  system,
  connectionStore,
  statusContext,
}: Dependencies): void {
  const sendStatus = createChangeSender(
    'status',
    ([status, labels]: [SystemStatus, SystemLabels]) => system.publishStatus(status, labels),
  );

  function publishStatus(): void {
    const context = statusContext.getState();
    sendStatus([getSystemStatus(connectionStore.getState(), context), getSystemLabels(context)]);
  }

  connectionStore.subscribe(publishStatus);
  statusContext.subscribe(publishStatus);
  publishStatus();
}
