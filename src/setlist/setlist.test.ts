import { array, assert, property, record } from 'fast-check';

import { SAMPLE_SETLIST } from '@/test/fixtures/songs';
import { setlistArbitrary, slotNumberArbitrary } from '@/test/helpers/arbitraries';

import { findAdjacentSong, getSongs, moveSlot } from './setlist';

const movesArbitrary = array(
  record({ fromSlotNumber: slotNumberArbitrary, toSlotNumber: slotNumberArbitrary }),
);

function serializeSongs(setlist) {
  return getSongs(setlist)
    .map((song) => JSON.stringify({ ...song, index: undefined }))
    .sort();
}

it.each([
  ['next', 4, 'Sept à la maison'],
  ['previous', 6, 'Blues en mi'],
  ['next', 7, undefined],
  ['previous', 1, undefined],
])('finds the %s song of slot %i: %s', (direction, slotNumber, expectedName) => {
  expect(findAdjacentSong(SAMPLE_SETLIST, slotNumber, direction)?.name).toBe(expectedName);
});

it.each([
  [1, 3, ['Funk du jeudi', 'Ballade', 'Ouverture', 'Blues en mi', null, 'Sept à la maison']],
  [6, 2, ['Ouverture', 'Sept à la maison', 'Funk du jeudi', 'Ballade', 'Blues en mi', null]],
])(
  'moving slot %i to %i shifts the slots between them',
  (fromSlotNumber, toSlotNumber, expectedNames) => {
    const setlist = moveSlot(SAMPLE_SETLIST, { fromSlotNumber, toSlotNumber });

    expect(setlist.slice(0, 6).map((slot) => slot.name)).toEqual(expectedNames);
  },
);

it('rejects a move out of the setlist', () => {
  expect(() => moveSlot(SAMPLE_SETLIST, { fromSlotNumber: 20, toSlotNumber: 21 })).toThrow(
    'slotNumber must be in [1, 20]; received 21',
  );
});

it('keeps the same songs through any sequence of moves', () => {
  assert(
    property(setlistArbitrary, movesArbitrary, (setlist, moves) => {
      expect(serializeSongs(moves.reduce(moveSlot, setlist))).toEqual(serializeSongs(setlist));
    }),
  );
});

it('keeps the slots numbered 1 to 20 through any sequence of moves', () => {
  assert(
    property(movesArbitrary, (moves) => {
      const slotNumbers = moves.reduce(moveSlot, SAMPLE_SETLIST).map((slot) => slot.index);
      expect(slotNumbers).toEqual([
        1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20,
      ]);
    }),
  );
});
