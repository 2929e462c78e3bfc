import { Command } from 'commander';

import { addAdminCommands } from '../../../server/admin/commands';
import type { Database } from '../../../server/database/tables';

const DAY_MS = 24 * 60 * 60 * 1_000;

/** Runs the admin CLI in this process, and returns the JSON that it would print. */
export async function runAdminCommand(database: Database, args: string[]) {
  let output = '';
  const program = new Command().exitOverride().configureOutput({ writeErr: jest.fn() });
  await addAdminCommands(program, async (task) => {
    output = JSON.stringify(await task(database));
  }).parseAsync(args, { from: 'user' });
  return JSON.parse(output);
}

export function getRemainingDays({ expiresAt }: { expiresAt: string }) {
  return (Date.parse(expiresAt) - Date.now()) / DAY_MS;
}
