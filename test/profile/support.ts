import { screen } from '@testing-library/react-native';

import {
  device,
  flushUpdates,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../support';

/** Opens the Profile tab, then the screen behind its button `name`. */
export async function renderFromProfile(name: string | RegExp, options?: RenderAppOptions<object>) {
  const app = await renderApp(options);
  await openTab('Profile');
  await pressButton(name);
  return app;
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

export function toggleSwitch(name: string) {
  return pressElement(getSwitch(name));
}

export async function returnToApp() {
  device.setAppState('background');
  device.setAppState('active');
  await flushUpdates();
}
