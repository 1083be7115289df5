import { act, renderHook } from '@testing-library/react-native';

import { useNow } from '../../src/hooks/useNow';
import { device } from '../support/device';

const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.setSystemTime(Date.parse('2027-03-01T10:15'));
});

it('updates when the timestamp passes', () => {
  const { result } = renderHook(() => useNow('2027-03-01T10:20'));

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(result.current).toBe(Date.parse('2027-03-01T10:20'));
});

it('updates on the hour while the timestamp is far ahead', () => {
  const { result } = renderHook(() => useNow('2030-01-01T00:00'));

  act(() => jest.advanceTimersByTime(50 * MINUTE_MS));

  expect(result.current).toBe(Date.parse('2027-03-01T11:00'));
});

it('updates when the app returns to the foreground', () => {
  const { result } = renderHook(() => useNow());

  jest.setSystemTime(Date.parse('2027-03-04T08:00'));
  device.setAppState('active');

  expect(result.current).toBe(Date.parse('2027-03-04T08:00'));
});
