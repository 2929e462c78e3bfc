import { Command } from 'commander';

import { parseEnvironment } from '@/config/environment';

import { addAdminCommands, type TaskRunner } from './commands';
import { databaseUrlSchema, withDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { runMain } from '../process/lifecycle';

const runTask: TaskRunner = async (task) => {
  const { DATABASE_URL } = parseEnvironment({ DATABASE_URL: databaseUrlSchema }, process.env);
  await migrateDatabase(DATABASE_URL);
  console.log(JSON.stringify(await withDatabase(DATABASE_URL, task)));
};

runMain(async () => {
  const program = new Command('admin').description(
    'Manages the Tern database at DATABASE_URL. Each command prints one line of JSON.',
  );
  await addAdminCommands(program, runTask).parseAsync();
});
