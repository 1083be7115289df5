import { screen, within } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, renderApp, type RenderAppOptions } from '../support';
import { addUploadHandlers } from './uploadHandlers';

export function advanceSeconds(durationSec: number) {
  return advanceTime(durationSec * 1000);
}

export function getTile() {
  return within(screen.getByTestId('video-cv-tile'));
}

export async function openProfile(options?: RenderAppOptions<object>) {
  const app = await renderApp(options);
  const server = addUploadHandlers(app.api);
  await openTab('Profile');
  return { ...app, server };
}

export async function openRecorder() {
  const app = await openProfile();
  await pressButton('Record video CV');
  return app;
}

export async function startRecording() {
  await pressButton('Start recording');
  await advanceSeconds(3);
}

export async function recordVideo(durationSec = 5) {
  await startRecording();
  await advanceSeconds(durationSec);
  await pressButton('Stop recording');
}
