import { format } from 'node:util';

import { cleanup } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { dismissToast } from '../../src/services/toast';
import { resetDevice } from './device';

setUpTests();
// For the data that a test file builds at its top level.
jest.useFakeTimers();

const consoleMessages: string[] = [];

beforeEach(async () => {
  // A new clock at the configured start time, without the previous test's timers.
  jest.useFakeTimers();
  for (const level of ['warn', 'error'] as const) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => void consoleMessages.push(format(...values)));
  }
  await resetDevice();
});

afterEach(() => {
  cleanup();
  dismissToast();

  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged a warning or error:\n\n${messages.join('\n\n')}`);
});
