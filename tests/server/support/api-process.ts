import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ApiProcess {
  url: string;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

/** Runs the production entry point on a free loopback port. */
export async function startApiProcess(databaseUrl: string): Promise<ApiProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/api/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      TERN_ENTITLEMENT_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', (code) =>
      reject(new Error(`The API exited with code ${code} before listening`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (listeningUrl) {
        resolve(listeningUrl);
      }
    });
  });

  return {
    url,
    stop: () => {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
