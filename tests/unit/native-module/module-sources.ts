import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
export const ANDROID_DIRECTORY = 'modules/vpn-engine/android/src/main';
export const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/kotlin/app/tern/vpn/engine`;
export const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

export function readSource(path: string) {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

export function readKotlin(fileName: string) {
  return readSource(`${KOTLIN_DIRECTORY}/${fileName}.kt`);
}

export function listFiles(directory: string, namePattern: RegExp) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => namePattern.test(path))
    .map((path) => `${directory}/${path}`);
}

/** Returns each match's groups joined by "/", sorted and unique. No match is an error. */
export function findCaptures(text: string, pattern: RegExp) {
  const captures = [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
  if (captures.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return [...new Set(captures)].sort();
}
