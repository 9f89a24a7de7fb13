import { getAccentedBeats } from './accents';

it.each([
  ['none', 4, []],
  ['one', 4, [1]],
  ['oneThree', 2, [1]],
  ['oneThree', 3, [1]],
  ['oneThree', 4, [1, 3]],
  ['oneThree', 9, [1, 3]],
  ['twoFour', 2, [2]],
  ['twoFour', 3, [2]],
  ['twoFour', 4, [2, 4]],
  ['twoFour', 7, [2, 4]],
  ['everyThree', 3, [1]],
  ['everyThree', 7, [1, 4, 7]],
  ['everyThree', 12, [1, 4, 7, 10]],
])('with %s in a bar of %i beats, accents beats %j', (accentId, beatCount, expectedBeats) => {
  expect(getAccentedBeats(accentId, beatCount)).toEqual(expectedBeats);
});
