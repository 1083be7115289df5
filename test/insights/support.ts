import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  openTab,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../support';
import type { FakeVideoPlayer } from '../support/fakeVideoPlayer';

const DEBOUNCE_DELAY_MS = 250;

export async function renderInsightsTab(options?: RenderAppOptions<object>) {
  const app = await renderApp(options);
  await openTab('Insights');
  return app;
}

export function openSegment(name: string) {
  return pressElement(screen.getAllByRole('tab', { name })[0]);
}

export async function searchInsights(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search insights'), text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await flushUpdates();
}

export function getPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video-view').props.player;
}

export async function emitPlayerEvent(eventName: string, payload?: object) {
  act(() => getPlayer().emit(eventName, payload));
  await flushUpdates();
}
