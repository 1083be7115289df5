import { clearImmediate } from 'node:timers';
import { format } from 'node:util';

import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { dismissToast } from '../../src/services/toast';
import { resetDevice } from './device';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// StatusBar keeps its last setImmediate handle between tests. Passing a fake timer's handle to Node's
// clearImmediate corrupts Node's count of pending immediates, which stalls the next test.
globalThis.clearImmediate = (immediate) => {
  if (immediate?.constructor.name === 'Immediate') clearImmediate(immediate as NodeJS.Immediate);
};

const consoleMessages: string[] = [];

beforeEach(async () => {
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
  jest.useRealTimers();

  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged a warning or error:\n\n${messages.join('\n\n')}`);
});
