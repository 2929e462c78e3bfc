import { parseApiConfig } from './config';
import { createApi } from './create-api';
import { migrateDatabase } from '../database/migrate';
import { runMain, waitForShutdownSignal } from '../process/lifecycle';

runMain(async () => {
  const config = parseApiConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const api = await createApi(config, process.stdout);
  const shutdownSignal = waitForShutdownSignal();
  await api.listen({ host: config.host, port: config.port });
  await shutdownSignal;
  await api.close();
});
