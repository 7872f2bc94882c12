import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_260_817, numRuns: 200 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
