import { Argument, type Command, Option } from 'commander';

import {
  parseCity,
  parseCountryCode,
  parseDayCount,
  parseEndpoint,
  parseFutureTime,
  parsePaymentReference,
  parsePublicKey,
  parseServerId,
  parseStatus,
  parseSubscriptionSelector,
} from './arguments';
import type { Database } from '../database/tables';
import { extendPaidSubscription, issuePaidSubscription } from '../repositories/payments';
import { addServer, listServers, removeServer } from '../repositories/servers';
import {
  describeSubscription,
  listSubscriptions,
  replacePurchaseToken,
  type SubscriptionFilter,
} from '../repositories/subscription-support';
import {
  extendSubscription,
  issueSubscription,
  type PaidPeriod,
  revokeSubscription,
  type SubscriptionSelector,
} from '../repositories/subscriptions';

/** Runs a command's task on the database and outputs its result. */
export type TaskRunner = (task: (database: Database) => Promise<unknown>) => Promise<void>;

interface PaymentOptions {
  days?: number;
  until?: Date;
  reference?: string;
}

interface ServerOptions {
  country: string;
  city: string;
  endpoint: string;
  publicKey: string;
}

function getPaidPeriod({ days, until }: PaymentOptions): PaidPeriod | null {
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
  const referenceOption = new Option(
    '--reference <text>',
    "the payment provider's ID of the payment, which counts once however often it is repeated",
  ).argParser(parsePaymentReference);
  const selectorArgument = new Argument('<subscription>', 'id or purchase token').argParser(
    parseSubscriptionSelector,
  );

  parent
    .command('issue')
    .description('create a subscription and its purchase token; pending without a paid period')
    .addOption(daysOption)
    .addOption(untilOption)
    .addOption(referenceOption)
    .action(({ reference, ...options }: PaymentOptions) => {
      const period = getPaidPeriod(options);
      return runTask((database) =>
        reference
          ? issuePaidSubscription(database, period, reference)
          : issueSubscription(database, period),
      );
    });

  parent
    .command('extend')
    .description('add a paid period, which activates a pending or expired subscription')
    .addArgument(selectorArgument)
    .addOption(daysOption)
    .addOption(untilOption)
    .addOption(referenceOption)
    .action((selector: SubscriptionSelector, { reference, ...options }: PaymentOptions) => {
      const period = getPaidPeriod(options);
      if (!period) {
        throw new Error('Either --days or --until is required');
      }
      return runTask((database) =>
        reference
          ? extendPaidSubscription(database, selector, period, reference)
          : extendSubscription(database, selector, period),
      );
    });

  parent
    .command('revoke')
    .description('end a subscription permanently and disconnect its devices')
    .addArgument(selectorArgument)
    .action((selector: SubscriptionSelector) =>
      runTask((database) => revokeSubscription(database, selector)),
    );

  parent
    .command('replace-token')
    .description('replace a lost or leaked purchase token and disconnect every device')
    .addArgument(selectorArgument)
    .action((selector: SubscriptionSelector) =>
      runTask((database) => replacePurchaseToken(database, selector)),
    );

  parent
    .command('show')
    .description('print the status, expiry, devices and payments of a subscription')
    .addArgument(selectorArgument)
    .action((selector: SubscriptionSelector) =>
      runTask((database) => describeSubscription(database, selector)),
    );

  parent
    .command('list')
    .description('print subscriptions, newest first')
    .option('--status <status>', 'only those with this status', parseStatus)
    .option('--reference <text>', 'only the one with this payment', parsePaymentReference)
    .action((filter: SubscriptionFilter) =>
      runTask((database) => listSubscriptions(database, filter)),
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
