// Starts the dev entry point and, when DATABASE_URL is set, the real operator API for it to call.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startDevOperator } from './operator/start-dev-operator';

async function startDevServers(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const operator = databaseUrl ? await startDevOperator(databaseUrl) : null;
  console.log(
    operator
      ? `Operator API: http://localhost:${operator.port}`
      : 'Operator API: a stub. Set DATABASE_URL to run the real one.',
  );

  const expoArguments = [require.resolve('expo/bin/cli'), 'start', __dirname];
  const expo = spawn(process.execPath, [...expoArguments, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: {
      // The dev server needs no Expo account, so it also starts without internet access.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_OPERATOR_PORT: String(operator?.port ?? ''),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }

  const [exitCode] = await once(expo, 'exit');
  await operator?.close();
  process.exitCode = exitCode ?? 0;
}

startDevServers().catch((error: unknown) => {
  console.error(`Failed to start the dev servers: ${String(error)}`);
  process.exit(1);
});
