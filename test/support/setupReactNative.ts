jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// The library's own mock of this button accepts only one child.
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual<object>('react-native-gesture-handler'),
  BaseButton: jest.requireActual<{ Pressable: unknown }>('react-native').Pressable,
}));

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/bottomSheet'));

// Jest loads a build of this component whose gestures are not worklets. A browser test swipes.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }: { children: unknown }) =>
      children,
);
