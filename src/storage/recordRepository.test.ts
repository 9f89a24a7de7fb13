import { assert, asyncProperty, constantFrom, json, oneof, string } from 'fast-check';

import { MemoryStorage } from '@/test/fakes/memoryStorage';
import formatVersion1 from '@/test/fixtures/formatVersion1.json';
import { recordsArbitrary } from '@/test/helpers/arbitraries';
import { flushPromises } from '@/test/helpers/flushPromises';
import { createRhythm } from '@/test/helpers/programs';

import { RecordRepository } from './recordRepository';
import { DEFAULT_RECORDS, RECORD_KEYS } from './records';

const { simple, training, setlist, prefs } = formatVersion1;

function createRepository(changes = {}) {
  const texts = Object.entries(formatVersion1).map(([key, value]) => [key, JSON.stringify(value)]);
  const storage = new MemoryStorage({ ...Object.fromEntries(texts), ...changes });
  return { storage, repository: new RecordRepository(storage) };
}

function loadRecords(changes) {
  return createRepository(changes).repository.loadRecords();
}

it('opens the records of format version 1 whole', async () => {
  expect(await loadRecords()).toMatchObject({
    records: formatVersion1,
    resetKeys: [],
    resetSlotNumbers: [],
  });
});

it('opens prefs that have none of the optional fields', async () => {
  const requiredFields = {
    schemaVersion: 1,
    soundId: 'beep',
    accentVolume: 70,
    clickVolume: 40,
    flash: true,
    keepAwake: false,
  };

  const { records } = await loadRecords({ prefs: JSON.stringify(requiredFields) });

  expect(records.prefs).toEqual({ ...DEFAULT_RECORDS.prefs, ...requiredFields });
});

describe.each([
  ['simple', { ...simple, signatureId: '11/8' }, { ...simple, bpm: 381 }],
  ['training', { ...training, exercise: 'swing' }, { ...training, stepBpm: 0 }],
  ['setlist', [{ ...setlist[0], accentId: 'all' }], [{ ...setlist[0], bpm: 29 }]],
  ['prefs', { ...prefs, soundId: 'cowbell' }, { ...prefs, clickVolume: 101 }],
])('the record %s', (key, withUnknownId, withNumberOutOfRange) => {
  it.each([
    ['truncated JSON', JSON.stringify(formatVersion1[key]).slice(0, -5)],
    ['null', 'null'],
    ['the wrong type', '"text"'],
    ['an unknown id', JSON.stringify(withUnknownId)],
    ['a number out of range', JSON.stringify(withNumberOutOfRange)],
  ])('is the only one reset when it holds %s', async (_title, text) => {
    expect(await loadRecords({ [key]: text })).toMatchObject({
      records: { ...formatVersion1, [key]: DEFAULT_RECORDS[key] },
      resetKeys: [key],
      unsavedKeys: [key],
    });
  });
});

it.each([
  ['has an unknown id', setlist.with(2, { ...setlist[2], subdivisionId: 'nonuplet' })],
  ['has a tempo out of range', setlist.with(2, { ...setlist[2], bpm: 999 })],
  ['has a name that is too long', setlist.with(2, { ...setlist[2], name: 'W'.repeat(31) })],
  ['is null', setlist.with(2, null)],
  ['is missing', setlist.toSpliced(2, 1)],
])('keeps the other 19 slots when slot 3 %s', async (_title, storedSetlist) => {
  expect(await loadRecords({ setlist: storedSetlist })).toMatchObject({
    records: { setlist: setlist.with(2, DEFAULT_RECORDS.setlist[2]) },
    resetSlotNumbers: [3],
    unsavedKeys: ['setlist'],
  });
});

it('loads any stored string as a valid record', async () => {
  await assert(
    asyncProperty(
      constantFrom(...RECORD_KEYS),
      oneof(string({ unit: 'binary' }), json()),
      async (key, text) => {
        const { records } = await loadRecords({ [key]: text });
        expect(records[key]).toEqual(DEFAULT_RECORDS[key]);
      },
    ),
  );
});

it('loads any records that the UI can produce exactly as they were saved', async () => {
  await assert(
    asyncProperty(recordsArbitrary, async (records) => {
      const { storage, repository } = createRepository();
      await Promise.all(RECORD_KEYS.map((key) => repository.saveRecord(key, records[key])));

      expect((await new RecordRepository(storage).loadRecords()).records).toEqual(records);
    }),
  );
});

it('lands two writes to one key in order when the first is slower', async () => {
  const { storage, repository } = createRepository();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await flushPromises();
    storage.entries.set(key, text);
  });

  await Promise.all(
    [100, 101].map((bpm) => repository.saveRecord('simple', createRhythm({ bpm }))),
  );

  expect(storage.readJson('simple').bpm).toBe(101);
});

it('stores a record whose write failed with the next successful save of another record', async () => {
  const { storage, repository } = createRepository();
  storage.rejectsWrites = true;
  await repository.saveRecord('simple', createRhythm({ bpm: 77 }));
  storage.rejectsWrites = false;

  await repository.saveRecord('prefs', prefs);

  expect(storage.readJson('simple').bpm).toBe(77);
});
