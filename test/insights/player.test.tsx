import { act, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import type { Interview } from '../../src/services/api/types';
import {
  buildBlogItem,
  buildInterviewItem,
  device,
  flushUpdates,
  pressButton,
  pressText,
  renderApp,
} from '../support';
import { FakeVideoPlayer } from '../support/fakeVideoPlayer';
import { emitPlayerEvent, getPlayer } from './support';

const transcript = Array.from({ length: 12 }, (_, index) => ({
  startSec: index * 10,
  text: `Line ${index}`,
}));

function renderInterview(overrides: Partial<Interview> = {}) {
  const interview = buildInterviewItem(overrides);
  const relatedPost = buildBlogItem({ title: 'A related post' });
  return renderApp({
    data: { insights: [interview, relatedPost] },
    handlers: { 'GET /insights/{itemType}/{id}/related': () => ({ items: [relatedPost] }) },
    path: `interviews/${interview.itemId}`,
  });
}

test('the screen shows the leader’s role, company and topics', async () => {
  await renderInterview({ leaderRole: 'Founder', company: 'Fernway', topics: ['data-ai'] });

  expect(screen.getByText('Founder, Fernway')).toBeOnTheScreen();
  expect(screen.getByText('Data & AI')).toBeOnTheScreen();
});

test('the video loads and plays only after Play is pressed', async () => {
  await renderInterview();
  expect(screen.queryByTestId('video-view')).toBeNull();

  await pressButton('Play');

  expect(getPlayer().playing).toBe(true);
});

test('playback pauses when a related item opens, and stays paused after Back', async () => {
  await renderInterview();
  await pressButton('Play');

  await pressText('A related post');
  await pressButton('Back');

  expect(getPlayer().playing).toBe(false);
});

test('a stalled video shows that it is buffering', async () => {
  await renderInterview();
  await pressButton('Play');

  await emitPlayerEvent('statusChange', { status: 'loading' });

  expect(screen.getByText('Buffering…')).toBeOnTheScreen();
});

test('Try again continues from where playback failed', async () => {
  await renderInterview();
  await pressButton('Play');
  await emitPlayerEvent('timeUpdate', { currentTime: 42.5 });
  await emitPlayerEvent('statusChange', { status: 'error' });

  await pressButton('Try again');

  expect(getPlayer()).toMatchObject({ currentTime: 42, playing: true });
});

test('offline, the poster says so in place of Play', async () => {
  await renderInterview();

  device.setOnline(false);
  await flushUpdates();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

describe('while the video loads', () => {
  const useVideoPlayerMock = useVideoPlayer as jest.Mock;
  const defaultImplementation = useVideoPlayerMock.getMockImplementation();
  let player: FakeVideoPlayer;

  beforeEach(async () => {
    player = Object.assign(new FakeVideoPlayer(), { status: 'loading' });
    useVideoPlayerMock.mockImplementation(() => player);
    await renderInterview({ transcript });
  });
  afterEach(() => useVideoPlayerMock.mockImplementation(defaultImplementation));

  test('a seek waits until the video is ready', async () => {
    await pressText('Line 3');
    expect(player.playing).toBe(false);

    await emitPlayerEvent('statusChange', { status: 'readyToPlay' });

    expect(player).toMatchObject({ currentTime: 30, playing: true });
  });

  test('a failure that precedes the subscription offers Try again', async () => {
    player.status = 'error';

    await pressButton('Play');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('leaving the screen cancels the start of playback', async () => {
    await pressButton('Play');
    await pressText('A related post');

    act(() => player.emit('statusChange', { status: 'readyToPlay' }));

    expect(player.play).not.toHaveBeenCalled();
  });
});

describe('transcript', () => {
  test('highlights the line that is being spoken', async () => {
    await renderInterview({ transcript });
    await pressButton('Play');

    await emitPlayerEvent('timeUpdate', { currentTime: 25 });

    expect(screen.getByLabelText(/^Current line/)).toHaveTextContent(/Line 2/);
  });

  test('seeks to a pressed line', async () => {
    await renderInterview({ transcript });
    await pressButton('Play');

    await pressText('Line 4');

    expect(getPlayer().currentTime).toBe(40);
  });

  test('follows playback beyond its first page', async () => {
    await renderInterview({ transcript });
    await pressButton('Play');

    await emitPlayerEvent('timeUpdate', { currentTime: 95 });

    expect(screen.getByLabelText(/^Current line/)).toHaveTextContent(/Line 9/);
  });

  test('expands to every line', async () => {
    await renderInterview({ transcript });

    await pressButton('Show all');

    expect(screen.getAllByText(/^Line \d+$/)).toHaveLength(12);
  });

  test('is absent when the interview has none', async () => {
    await renderInterview({ transcript: [] });

    expect(screen.queryByText('Transcript')).toBeNull();
  });
});
