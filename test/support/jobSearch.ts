import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab } from './interactions';
import { renderApp, type RenderAppOptions } from './renderApp';

const DEBOUNCE_DELAY_MS = 250;

export async function renderJobsTab(options?: RenderAppOptions<object>) {
  const app = await renderApp(options);
  await openTab('Jobs');
  return app;
}

export function getSearchField() {
  return screen.getByLabelText('Search jobs');
}

export async function typeQuery(text: string) {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(DEBOUNCE_DELAY_MS);
}
