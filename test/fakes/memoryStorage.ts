import type { KeyValueStorage } from '@/src/storage/keyValueStorage';

import { createStorageEntries, type RecordOverrides } from '../fixtures/storedRecords';

export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  readonly keysRejectingReads = new Set<string>();
  rejectsWrites = false;

  constructor(records: RecordOverrides = {}) {
    this.entries = new Map(createStorageEntries(records));
  }

  async getItem(key: string) {
    if (this.keysRejectingReads.has(key)) throw new Error(`read of key "${key}" rejected`);
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.rejectsWrites) throw new Error(`write of key "${key}" rejected`);
    this.entries.set(key, value);
  }

  readJson(key: string) {
    return JSON.parse(this.entries.get(key) ?? 'null');
  }
}
