import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual('./fakes/FakeBottomSheet'));
