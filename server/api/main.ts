import { parseApiConfig } from './config';
import { createApi } from './create-api';
import { migrateDatabase } from '../database/migrate';
import { runMain, waitForShutdownSignal } from '../process/lifecycle';

// Linux's default maximum. A connection beyond the backlog waits seconds for a SYN retransmission.
const CONNECTION_BACKLOG = 4_096;

runMain(async () => {
  const config = parseApiConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const api = await createApi(config, process.stdout);
  const shutdownSignal = waitForShutdownSignal();
  await api.listen({ host: config.host, port: config.port, backlog: CONNECTION_BACKLOG });
  await shutdownSignal;
  await api.close();
});
