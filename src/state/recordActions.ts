import { shallow } from 'zustand/vanilla/shallow';

import { i18n } from '@/src/i18n/i18n';
import type { KeyValueStorage } from '@/src/storage/keyValueStorage';
import { RecordRepository } from '@/src/storage/recordRepository';
import { DEFAULT_RECORDS, RECORD_KEYS, type RecordKey, type Records } from '@/src/storage/records';

import { getLoadNotices } from './loadNotices';
import type { NoticeActions } from './noticeActions';
import type { Stores } from './stores';

type SettingsKey = Exclude<RecordKey, 'setlist'>;

export type RecordActions = {
  loadRecords: () => Promise<void>;
  /** Changes a record in memory only. The gesture that calls it ends with `saveRecord`. */
  editRecord: <Key extends SettingsKey>(key: Key, changes: Partial<Records[Key]>) => void;
  /** Resolves to whether the record was stored. */
  saveRecord: (key: RecordKey) => Promise<boolean>;
  /** `editRecord` followed by `saveRecord`. */
  updateRecord: <Key extends SettingsKey>(key: Key, changes: Partial<Records[Key]>) => void;
  resetRecords: () => Promise<void>;
};

export function createRecordActions(
  { recordStore, uiStore }: Stores,
  storage: KeyValueStorage,
  { showNotice }: NoticeActions,
): RecordActions {
  const repository = new RecordRepository(storage);
  let hasLastSaveFailed = false;

  async function saveRecord(key: RecordKey): Promise<boolean> {
    const isStored = await repository.saveRecord(key, recordStore.getState()[key]);
    if (!isStored && !hasLastSaveFailed) {
      showNotice({ message: i18n.t('notices.writeFailed'), tone: 'error' });
    }
    hasLastSaveFailed = !isStored;
    return isStored;
  }

  function editRecord<Key extends SettingsKey>(key: Key, changes: Partial<Records[Key]>): void {
    const record = recordStore.getState()[key];
    const editedRecord = { ...record, ...changes };
    // An unchanged record keeps its identity, so nothing is rendered or rescheduled.
    if (!shallow(record, editedRecord)) recordStore.setState({ [key]: editedRecord });
  }

  return {
    saveRecord,
    editRecord,

    updateRecord(key, changes) {
      editRecord(key, changes);
      void saveRecord(key);
    },

    async loadRecords() {
      const result = await repository.loadRecords();
      recordStore.setState(result.records);
      uiStore.setState({ hasLoadedRecords: true, notices: getLoadNotices(result) });
      await Promise.all(result.unsavedKeys.map(saveRecord));
    },

    async resetRecords() {
      repository.unlockUnreadableRecords();
      hasLastSaveFailed = false;
      recordStore.setState(DEFAULT_RECORDS);
      uiStore.setState({ notices: [] });
      const results = await Promise.all(RECORD_KEYS.map(saveRecord));
      if (results.every(Boolean))
        showNotice({ message: i18n.t('notices.resetDone'), tone: 'info' });
    },
  };
}
