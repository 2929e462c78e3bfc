import type { KeyValueStorage } from '@/storage/persistent-store';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Reads of these keys reject, as they do for a locked database or an oversized row. */
  readonly unreadableKeys = new Set<string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`Cannot read key ${key}: the database is locked`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`Cannot write key ${key}: the disk is full`);
    }
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
    this.unreadableKeys.delete(key);
  }
}
