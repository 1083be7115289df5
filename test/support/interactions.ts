import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TabParamList } from '../../src/navigation/types';
import { flushUpdates } from './renderApp';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.queryByRole('button', { name }) ?? (await screen.findByRole('button', { name })));
  await flushUpdates();
  // A screen that the press opened sends its requests during the first flush.
  await flushUpdates();
}

/** Needs fake timers. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function openTab(name: keyof TabParamList) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
  await flushUpdates();
  await flushUpdates();
}

export async function pullToRefresh(listTestId: string) {
  act(() => void screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
  await flushUpdates();
}

export async function scrollToEnd(listTestId: string) {
  fireEvent(screen.getByTestId(listTestId), 'endReached');
  await flushUpdates();
}
