import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@gorhom/bottom-sheet', () => require('./fakeBottomSheet'));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomValues: randomFillSync };
});

// A build embeds app.json, from which the router takes its URL scheme.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: require('../../app.json').expo },
  };
});
