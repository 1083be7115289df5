import { screen } from '@testing-library/react-native';

import { buildInterviewItem, openTab, pressButton, pressText, renderApp } from '../support';
import { emitPlayerEvent, getPlayer } from './support';

const interview = buildInterviewItem({ durationSec: 420 });
const path = `interviews/${interview.itemId}`;

async function watchUntil(positionSec: number) {
  const app = await renderApp({ data: { insights: [interview] }, path });
  await pressButton('Play');
  getPlayer().duration = 420;
  await emitPlayerEvent('timeUpdate', { currentTime: positionSec });
  return app;
}

test('an interview resumes after a restart', async () => {
  const { relaunchApp } = await watchUntil(95.4);

  await relaunchApp({ path });
  await pressButton('Resume at 1:35');

  expect(getPlayer()).toMatchObject({ currentTime: 95, playing: true });
});

test('Continue watching shows the remaining time and resumes with one press', async () => {
  await watchUntil(180);
  await pressButton('Back');
  await openTab('Insights');

  await pressText('Continue watching · 4 min left');

  expect(getPlayer()).toMatchObject({ currentTime: 180, playing: true });
});

test('an interview in Continue watching is not repeated below it', async () => {
  const { api } = await watchUntil(180);
  api.data.insights.push(buildInterviewItem({ title: 'Leading a team' }));
  await pressButton('Back');

  await openTab('Insights');

  expect(screen.getAllByText(interview.item.title)).toHaveLength(1);
});

test('a finished interview starts over', async () => {
  const { relaunchApp } = await watchUntil(400);
  await emitPlayerEvent('playToEnd');
  await emitPlayerEvent('timeUpdate', { currentTime: 419.98 });

  await relaunchApp({ path });
  await pressButton('Play');

  expect(getPlayer().currentTime).toBe(0);
});

test('a time update before the first seek keeps the saved position', async () => {
  const { relaunchApp } = await watchUntil(95);
  await relaunchApp({ path });
  await pressButton('Resume at 1:35');

  await emitPlayerEvent('timeUpdate', { currentTime: 0 });
  await relaunchApp({ path });

  expect(screen.getByText('Resume at 1:35')).toBeOnTheScreen();
});

test('a withdrawn interview leaves Continue watching once it is opened', async () => {
  const { api, relaunchApp } = await watchUntil(95);
  api.data.insights = [buildInterviewItem()];
  await relaunchApp();
  await openTab('Insights');

  await pressText(/^Continue watching/);
  await pressButton('Go back');

  expect(screen.queryByText(/^Continue watching/)).toBeNull();
});
