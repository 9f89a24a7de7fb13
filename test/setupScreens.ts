import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// expo-router's testing library installs Reanimated's mock, which lacks these two exports.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  cubicBezier: () => 'ease',
  useReducedMotion: () => false,
}));

// Native views that cannot present or measure themselves in Jest. The browser tests use the real ones.
jest.mock('@expo/ui/community/bottom-sheet', () => jest.requireActual('./fakes/FakeBottomSheet'));
jest.mock('react-native-sortables', () => jest.requireActual('./fakes/FakeSortable').FakeSortable);

// jest-expo's native module mock lacks the Android haptics function.
jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());
