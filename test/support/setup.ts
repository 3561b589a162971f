import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these, so code that depends on them must fail here too.
for (const name of ['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => jest.requireActual('./fakeNetwork').fakeNetworkModule);
