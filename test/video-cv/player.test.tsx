import { screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { buildProblem, buildVideoCv, pressButton } from '../support';
import { getTile, openProfile } from './support';

function openProfileWithVideo() {
  return openProfile({ data: { videoCvs: [buildVideoCv()] } });
}

it('plays a newly signed URL', async () => {
  const { api } = await openProfileWithVideo();
  api.data.videoCvs[0].playbackUrl = 'https://api.example.com/media/renewed';

  await pressButton('Play your video CV');

  expect(useVideoPlayer).toHaveBeenLastCalledWith('https://api.example.com/media/renewed', expect.anything());
});

it('explains a video that another device deleted', async () => {
  const { api } = await openProfileWithVideo();
  api.data.videoCvs = [];

  await pressButton('Play your video CV');

  expect(screen.getByText('This video is no longer here')).toBeOnTheScreen();
});

it('deletes the video after confirmation and returns to Profile', async () => {
  const { api } = await openProfileWithVideo();
  await pressButton('Play your video CV');

  await pressButton('Delete');
  await pressButton('Delete video CV');

  expect(api.data.videoCvs).toEqual([]);
  expect(getTile().getByText('Record video CV')).toBeOnTheScreen();
});

it('shows a failed deletion in the dialog', async () => {
  const { api } = await openProfileWithVideo();
  api.setHandler('DELETE /video-cv/{id}', () => buildProblem(500));
  await pressButton('Play your video CV');

  await pressButton('Delete');
  await pressButton('Delete video CV');

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
