import { getErrorMessage } from './logger';

/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(`error: ${getErrorMessage(error)}`);
    process.exit(1);
  });
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}
