import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastHost } from '../../src/components/ui';
import { showToast } from '../../src/services/toast';

beforeEach(() => {
  render(<ToastHost />);
});

it('runs the action and closes when the action is pressed', () => {
  const onPress = jest.fn();
  act(() => showToast('Removed from Saved', { action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed from Saved')).toBeNull();
});

it('stays for exactly five seconds', () => {
  act(() => showToast('Saved'));

  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});

it('replaces the previous toast and its action', () => {
  act(() => showToast('Removed from Saved', { action: { label: 'Undo', onPress: jest.fn() } }));

  act(() => showToast('Alert created'));

  expect(screen.getByText('Alert created')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).toBeNull();
});

it('announces the message and its action to screen readers', () => {
  act(() => showToast('Removed from Saved', { action: { label: 'Undo', onPress: jest.fn() } }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Removed from Saved. Undo available.',
  );
});
