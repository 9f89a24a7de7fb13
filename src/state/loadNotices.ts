import { i18n } from '@/src/i18n/i18n';
import type { LoadResult } from '@/src/storage/recordRepository';
import type { RecordKey } from '@/src/storage/records';

import type { Notice } from './stores';

const { t } = i18n;

function getRecordName(key: RecordKey): string {
  return t(`notices.records.${key}`);
}

/** Returns the notices that name what was reset, and what could not be read, at launch. */
export function getLoadNotices(result: LoadResult): Notice[] {
  const { resetKeys, resetSlotNumbers, unreadableKeys } = result;
  const resetNames = resetKeys.map(getRecordName);
  if (resetSlotNumbers.length > 0) {
    const numbers = resetSlotNumbers.join(', ');
    resetNames.push(t('notices.slots', { count: resetSlotNumbers.length, numbers }));
  }

  const messages: string[] = [];
  if (resetNames.length > 0) {
    messages.push(t('notices.recordsReset', { names: resetNames.join(', ') }));
  }
  if (unreadableKeys.length > 0) {
    const names = unreadableKeys.map(getRecordName).join(', ');
    messages.push(t('notices.recordsUnreadable', { names }));
  }
  return messages.map((message) => ({ message, tone: 'error', isPersistent: true }));
}
