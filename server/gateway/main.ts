import { z } from 'zod/v3';

import { serverIdSchema } from '@/api/operator-schemas';
import { parseEnvironment, requiredVariableSchema } from '@/config/environment';

import { startGatewayAgent } from './gateway-agent';
import { createWireGuardInterface } from './wireguard-interface';
import { databaseUrlSchema } from '../database/connection';
import { runMain, waitForShutdownSignal } from '../process/lifecycle';

const variableSchemas = {
  DATABASE_URL: databaseUrlSchema,
  TERN_SERVER_ID: requiredVariableSchema.toLowerCase().pipe(serverIdSchema),
  // nftables.conf isolates the peers of interfaces with this prefix only.
  TERN_WIREGUARD_INTERFACE: z
    .string()
    .regex(/^tern[\w-]{0,11}$/, 'must be an interface name that starts with "tern"')
    .default('tern0'),
};

runMain(async () => {
  const variables = parseEnvironment(variableSchemas, process.env);
  const agent = startGatewayAgent({
    databaseUrl: variables.DATABASE_URL,
    serverId: variables.TERN_SERVER_ID,
    wireGuard: createWireGuardInterface(variables.TERN_WIREGUARD_INTERFACE),
    logger: console,
  });
  await waitForShutdownSignal();
  await agent.stop();
});
