import type { KeyValueStorage } from './keyValueStorage';
import { parseRecord } from './parseRecord';
import { DEFAULT_RECORDS, RECORD_KEYS, type RecordKey, type Records } from './records';

export type LoadResult = {
  records: Records;
  /** Records that were corrupt and now hold their defaults. */
  resetKeys: RecordKey[];
  resetSlotNumbers: number[];
  /** Records whose read was rejected. They hold their defaults and cannot be saved. */
  unreadableKeys: RecordKey[];
  /** Records that were missing or repaired, and differ from storage until they are saved. */
  unsavedKeys: RecordKey[];
};

/** Loads and saves the four records as JSON, one storage key each. */
export class RecordRepository {
  private readonly unreadableKeys = new Set<RecordKey>();
  /** The latest JSON of each record whose last write failed. */
  private readonly failedWrites = new Map<RecordKey, string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Never rejects: a record that cannot be used falls back to its defaults. */
  async loadRecords(): Promise<LoadResult> {
    const result: LoadResult = {
      records: { ...DEFAULT_RECORDS },
      resetKeys: [],
      resetSlotNumbers: [],
      unreadableKeys: [],
      unsavedKeys: [],
    };
    await Promise.all(RECORD_KEYS.map((key) => this.loadRecordInto(result, key)));
    return result;
  }

  /**
   * Resolves to whether `value` was stored. Writes land in call order, and a successful one
   * retries the records whose own write had failed.
   */
  saveRecord<Key extends RecordKey>(key: Key, value: Records[Key]): Promise<boolean> {
    // The stored value may be intact, and the value in memory is derived from the defaults.
    if (this.unreadableKeys.has(key)) return Promise.resolve(false);

    const write = this.lastWrite.then(async () => {
      const isStored = await this.writeText(key, JSON.stringify(value));
      if (isStored) await this.retryFailedWrites();
      return isStored;
    });
    this.lastWrite = write;
    return write;
  }

  /** Lets `saveRecord` overwrite the records that could not be read. */
  unlockUnreadableRecords(): void {
    this.unreadableKeys.clear();
  }

  private async loadRecordInto<Key extends RecordKey>(result: LoadResult, key: Key): Promise<void> {
    let text: string | null;
    try {
      text = await this.storage.getItem(key);
    } catch {
      this.unreadableKeys.add(key);
      result.unreadableKeys.push(key);
      return;
    }

    const parsed = text === null ? null : parseRecord(key, text);
    if (parsed) {
      result.records[key] = parsed.value;
      result.resetSlotNumbers.push(...parsed.resetSlotNumbers);
    } else if (text !== null) {
      result.resetKeys.push(key);
    }
    if (!parsed || parsed.resetSlotNumbers.length > 0) result.unsavedKeys.push(key);
  }

  private async writeText(key: RecordKey, text: string): Promise<boolean> {
    try {
      await this.storage.setItem(key, text);
      this.failedWrites.delete(key);
      return true;
    } catch {
      this.failedWrites.set(key, text);
      return false;
    }
  }

  private async retryFailedWrites(): Promise<void> {
    await Promise.all([...this.failedWrites].map(([key, text]) => this.writeText(key, text)));
  }
}
