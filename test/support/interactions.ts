import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { TabParamList } from '../../src/navigation/types';
import { flushUpdates } from './renderApp';

export async function pressElement(element: ReactTestInstance) {
  fireEvent.press(element);
  await flushUpdates();
  // A screen that the press opened sends its requests during the first flush.
  await flushUpdates();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.queryByRole('button', { name }) ?? (await screen.findByRole('button', { name })));
}

export async function pressText(text: string | RegExp) {
  await pressElement(await screen.findByText(text));
}

export function selectOption(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function openTab(name: keyof TabParamList) {
  await pressElement(await screen.findByTestId(`tab-${name}`));
}

export async function pullToRefresh(listTestId: string) {
  act(() => void screen.getByTestId(listTestId).props.refreshControl.props.onRefresh());
  await flushUpdates();
}

export async function scrollToEnd(listTestId: string) {
  fireEvent(screen.getByTestId(listTestId), 'endReached');
  await flushUpdates();
}
