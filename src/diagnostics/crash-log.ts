import type { SystemIntegration } from '@/native/system-integration';

import type { EventLog } from './event-log';

interface Dependencies {
  system: SystemIntegration;
  eventLog: EventLog;
}

/** Logs the fatal errors of earlier runtimes, which native code has kept. Never rejects. */
export async function logCrashes({ system, eventLog }: Dependencies): Promise<void> {
  try {
    for (const { atMs, ...crash } of await system.takeCrashRecords()) {
      eventLog.recordEvent({ type: 'javaScriptCrashed', ...crash }, new Date(atMs).toISOString());
    }
  } catch (error) {
    console.warn('Failed to read the crash records', error);
  }
}
