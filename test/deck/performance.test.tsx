import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { advanceTime, buildBlogItem, buildDeck, buildDeckCard, pressButton, renderApp } from '../support';
import { dragTopCard } from '../support/cardStack';
import { renderJobDeck } from './support';

const mockRecordRender = jest.fn();

jest.mock('../../App', () => {
  const { createElement, Profiler } = require('react');
  const { App } = jest.requireActual('../../App');
  return {
    App: (props: object) =>
      createElement(Profiler, { id: 'app', onRender: mockRecordRender }, createElement(App, props)),
  };
});

test('dragging a card re-renders nothing', async () => {
  const { services } = await renderJobDeck(5);
  await advanceTime(1000);
  expect(mockRecordRender).toHaveBeenCalled();
  mockRecordRender.mockClear();

  await dragTopCard({ translationX: 130, velocityX: -1000 });
  await advanceTime(1000);

  expect(services.haptics.playSelection).toHaveBeenCalled();
  expect(mockRecordRender).not.toHaveBeenCalled();
});

test('a relaunch shows the cached deck before any response', async () => {
  const { api, relaunchApp } = await renderJobDeck(3);
  await pressButton('Skip');
  for (const route of new Set(api.requests.map((request) => request.route))) api.delayResponses(route);

  await relaunchApp();

  expect(screen.getByText('Job 2')).toBeOnTheScreen();
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('an idle deck sends no request', async () => {
  const { api } = await renderJobDeck(1);
  const requestCount = api.requests.length;

  await advanceTime(3 * 60 * 60 * 1000);

  expect(api.requests.slice(requestCount)).toEqual([]);
});

test('the images of the next cards are prefetched once, as the stack advances', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');
  const imageUrls = Array.from({ length: 10 }, (_, index) => `https://media.example.com/${index}.jpg`);
  await renderApp({
    data: { deck: buildDeck(imageUrls.map((imageUrl) => buildDeckCard(buildBlogItem({ imageUrl })))) },
  });

  await pressButton('Skip');

  expect(prefetch.mock.calls.flat()).toEqual(imageUrls.slice(1, 6));
});
