import { unlockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { deviceDisplay } from './deviceDisplay';

jest.mock('expo-screen-orientation');

it.each([
  [412, 915, 0],
  [600, 960, 1],
  [1280, 800, 1],
])('on a screen of %i by %i dp, unlocks the rotation %i time', (width, height, expectedCount) => {
  Dimensions.set({ screen: { width, height }, window: { width, height } });

  deviceDisplay.unlockTabletRotation();

  expect(unlockAsync).toHaveBeenCalledTimes(expectedCount);
});
