import { act, screen } from '@testing-library/react-native';

import { buildVideoCv, flushUpdates, pressButton } from '../support';
import { fakeVideoView } from '../support/fakeVideoPlayer';
import { openProfile } from './support';

async function failPlayback() {
  await openProfile({ data: { videoCvs: [buildVideoCv()] } });
  await pressButton('Play your video CV');
  act(() => screen.getByTestId('video-view').props.player.emit('statusChange', { status: 'error' }));
  await flushUpdates();
}

it('leaves full screen when playback fails', async () => {
  await failPlayback();

  expect(fakeVideoView.exitFullscreen).toHaveBeenCalledTimes(1);
});

it('shows the failure when exitFullscreen rejects', async () => {
  fakeVideoView.exitFullscreen.mockRejectedValueOnce(new Error('The view is not in full screen'));

  await failPlayback();

  expect(screen.getByText('We couldn’t play this video')).toBeOnTheScreen();
});
