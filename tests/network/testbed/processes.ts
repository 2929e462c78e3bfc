import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

/** Starts a process that the kernel kills when this one ends, so a killed run leaves none behind. */
export function spawnChild(command: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn('setpriv', ['--pdeathsig', 'KILL', ...command], options);
}

/** Resolves to the standard output of `child`. Rejects when its exit code is not zero. */
export async function readOutput(child: ChildProcess): Promise<string> {
  const [output, errorOutput, [exitCode, signal]] = await Promise.all([
    text(child.stdout!),
    text(child.stderr!),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) {
    const command = child.spawnargs.join(' ');
    const message = `"${command}" ended with ${exitCode ?? signal}: ${errorOutput}${output}`;
    throw Object.assign(new Error(message), { exitCode });
  }
  return output.trim();
}

/** Returns whether `command` failed with `exitCode`. Any other failure is rethrown. */
export async function hasExitCode(command: Promise<string>, exitCode: number): Promise<boolean> {
  try {
    await command;
    return false;
  } catch (error) {
    if ((error as { exitCode?: number }).exitCode === exitCode) {
      return true;
    }
    throw error;
  }
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function killChild(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}

/** Returns the command that runs the TypeScript file at `scriptPath`, relative to the repository. */
export function getNodeCommand(scriptPath: string, ...args: string[]): string[] {
  // tsx's ES module loader would add a thread, and triple the start time.
  return [process.execPath, '--require', 'tsx/cjs', scriptPath, ...args];
}
