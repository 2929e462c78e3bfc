import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { KeyValueStorage } from '@/storage/persistent-store';

/** One file per key. A write is a rename, so a killed process leaves the old value or the new one. */
export class FileStorage implements KeyValueStorage {
  constructor(private readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  async getItem(key: string): Promise<string | null> {
    const filePath = path.join(this.directory, key);
    return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const filePath = path.join(this.directory, key);
    writeFileSync(`${filePath}.new`, value);
    renameSync(`${filePath}.new`, filePath);
  }

  async removeItem(key: string): Promise<void> {
    rmSync(path.join(this.directory, key), { force: true });
  }
}
