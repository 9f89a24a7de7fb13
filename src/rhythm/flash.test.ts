import { createRhythm } from '@/test/helpers/programs';

import { getFlashOpacity } from './flash';

it.each([
  ['is full on an accent', 120, 0, 0.5, 1],
  ['is weaker on another beat', 120, 1, 0.5, 0.45],
  ['shows on every beat at 179 BPM', 179, 1, 60 / 179, 0.45],
  ['skips the other beats above 180 BPM', 181, 2, 0.66, 0],
  ['keeps the downbeat above 180 BPM', 181, 0, 1.3, 1],
  ['skips a downbeat within 334 ms of the last flash', 380, 0, 0.316, 0],
])('the flash %s', (_title, bpm, beatIndex, secondsSinceFlash, expectedOpacity) => {
  expect(getFlashOpacity(createRhythm({ bpm }), beatIndex, secondsSinceFlash)).toBe(
    expectedOpacity,
  );
});
