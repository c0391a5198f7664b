// Jest has no layout engine, so the two libraries that measure the screen get fixed sizes.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 800 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 200 }),
  };
});

// Jest has no native animation driver, so each animation jumps to its end.
jest.mock('react-native/Libraries/Animated/AnimatedImplementation', () => {
  const { default: Animated } = jest.requireActual(
    'react-native/Libraries/Animated/AnimatedImplementation',
  );
  const createInstantAnimation = (value, { toValue }) =>
    Animated.timing(value, { toValue, duration: 0, useNativeDriver: false });
  const createIdleLoop = () => ({ start() {}, stop() {} });
  return {
    __esModule: true,
    default: {
      ...Animated,
      timing: createInstantAnimation,
      spring: createInstantAnimation,
      loop: createIdleLoop,
    },
  };
});

// React captures a stack for each element in development, and Jest's limit of 100 frames is slow.
Error.stackTraceLimit = 8;

// The preset makes this a Jest mock, which would record React's call for every rendered component.
performance.now = Date.now;
