import { Argument, type Command, Option } from 'commander';

import {
  parseCity,
  parseCountryCode,
  parseDayCount,
  parseEndpoint,
  parseFutureTime,
  parsePublicKey,
  parseServerId,
  parseSubscriptionSelector,
} from './arguments';
import type { Database } from '../database/tables';
import { addServer, listServers, removeServer } from '../repositories/servers';
import {
  extendSubscription,
  getSubscription,
  issueSubscription,
  type PaidPeriod,
  revokeSubscription,
  type SubscriptionSelector,
} from '../repositories/subscriptions';

/** Runs a command's task on the database and outputs its result. */
export type TaskRunner = (task: (database: Database) => Promise<unknown>) => Promise<void>;

interface PeriodOptions {
  days?: number;
  until?: Date;
}

interface ServerOptions {
  country: string;
  city: string;
  endpoint: string;
  publicKey: string;
}

function getPaidPeriod({ days, until }: PeriodOptions): PaidPeriod | null {
  if (days) {
    return { days };
  }
  return until ? { until } : null;
}

function addSubscriptionCommands(parent: Command, runTask: TaskRunner): void {
  const daysOption = new Option('--days <count>', 'paid days to add').argParser(parseDayCount);
  const untilOption = new Option('--until <time>', 'end of the paid period, in ISO 8601')
    .argParser(parseFutureTime)
    .conflicts('days');
  const selectorArgument = new Argument('<subscription>', 'id or purchase token').argParser(
    parseSubscriptionSelector,
  );

  parent
    .command('issue')
    .description('create a subscription and its purchase token; pending without a paid period')
    .addOption(daysOption)
    .addOption(untilOption)
    .action((options: PeriodOptions) =>
      runTask((database) => issueSubscription(database, getPaidPeriod(options))),
    );

  parent
    .command('extend')
    .description('add a paid period, which activates a pending or expired subscription')
    .addArgument(selectorArgument)
    .addOption(daysOption)
    .addOption(untilOption)
    .action((selector: SubscriptionSelector, options: PeriodOptions) => {
      const period = getPaidPeriod(options);
      if (!period) {
        throw new Error('Either --days or --until is required');
      }
      return runTask((database) => extendSubscription(database, selector, period));
    });

  parent
    .command('revoke')
    .description('end a subscription permanently and disconnect its devices')
    .addArgument(selectorArgument)
    .action((selector: SubscriptionSelector) =>
      runTask((database) => revokeSubscription(database, selector)),
    );

  parent
    .command('show')
    .description('print the status and expiry of a subscription')
    .addArgument(selectorArgument)
    .action((selector: SubscriptionSelector) =>
      runTask((database) => getSubscription(database, selector)),
    );
}

function addServerCommands(parent: Command, runTask: TaskRunner): void {
  parent
    .command('add')
    .description('register a gateway; it is offered while its agent runs')
    .argument('<id>', "the agent's TERN_SERVER_ID, such as de-fra-1", parseServerId)
    .requiredOption('--country <code>', 'ISO 3166-1 alpha-2 code', parseCountryCode)
    .requiredOption('--city <name>', 'city name that the app shows', parseCity)
    .requiredOption('--endpoint <address:port>', 'public IPv4 address and UDP port', parseEndpoint)
    .requiredOption('--public-key <key>', 'public key of the WireGuard interface', parsePublicKey)
    .action((id: string, { country, ...options }: ServerOptions) =>
      runTask(async (database) => {
        const server = { id, countryCode: country, ...options };
        await addServer(database, server);
        return server;
      }),
    );

  parent
    .command('list')
    .description('print every server and whether it is online')
    .action(() => runTask(listServers));

  parent
    .command('remove')
    .description('stop offering a server')
    .argument('<id>', 'server id', parseServerId)
    .action((id: string) =>
      runTask(async (database) => {
        await removeServer(database, id);
        return { id };
      }),
    );
}

export function addAdminCommands(program: Command, runTask: TaskRunner): Command {
  addSubscriptionCommands(
    program.command('subscription').description('manage subscriptions'),
    runTask,
  );
  addServerCommands(program.command('server').description('manage paid servers'), runTask);
  return program;
}
