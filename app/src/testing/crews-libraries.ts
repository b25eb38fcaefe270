jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));

// The real parser. It is an ES module, which Node's own `require` loads.
jest.mock('eventsource-parser', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)(
    'eventsource-parser',
  ),
);
