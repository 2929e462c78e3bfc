const cleanups: (() => Promise<void>)[] = [];

export function registerCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

/** Releases every host and database that was created since the last call, newest first. */
export async function runCleanups(): Promise<void> {
  while (cleanups.length > 0) {
    await cleanups.pop()!();
  }
}
