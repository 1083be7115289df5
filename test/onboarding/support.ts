import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, renderApp, type RenderAppOptions } from '../support';

export const LOCATION_LABEL = 'Where do you want to work?';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function toggleTopics(...names: string[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByLabelText(name));
  }
  await flushUpdates();
}

export function renderOnboarding(options: RenderAppOptions = {}) {
  return renderApp({ ...options, data: { profile: null, ...options.data } });
}

export async function completeAboutStep(name = 'Amara Okoye') {
  await fillField('Name', name);
  await fillField('Graduation year', '2027');
  await pressButton('Continue');
}

export async function renderLastStep(options?: RenderAppOptions) {
  const app = await renderOnboarding(options);
  await completeAboutStep();
  await pressButton('Continue');
  return app;
}

export async function completeLastStep() {
  await toggleTopics('Finance');
  await fillField(LOCATION_LABEL, 'London');
  await pressButton('Finish');
}
