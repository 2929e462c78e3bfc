import { createInterface } from 'node:readline';

import type { Client } from './client';
import { getNodeCommand } from './processes';

export interface EchoConnection {
  /** Sends `line`, and resolves to the reply, or to null when the connection has broken. */
  exchangeLine(line: string): Promise<string | null>;
}

/** Opens a long-lived TCP connection, as a chat app does. */
export async function openEchoConnection({ host }: Client): Promise<EchoConnection> {
  const child = host.spawn(getNodeCommand('tests/network/programs/echo-client.ts'), {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const replies = createInterface(child.stdout!)[Symbol.asyncIterator]();

  async function exchangeLine(line: string): Promise<string | null> {
    child.stdin!.write(`${line}\n`);
    return (await replies.next()).value ?? null;
  }

  await exchangeLine('opening');
  return { exchangeLine };
}
