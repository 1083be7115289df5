import {
  playbackProgressSaved,
  selectPlaybackProgress,
  selectResumePositionSec,
} from '../../src/store/playbackProgressSlice';
import { buildInterview, writeStoredSlice } from '../support';
import { launchStore } from '../support/launchStore';

async function launchWithProgress(interviews = [buildInterview()]) {
  const store = await launchStore();
  await store.runThunk((dispatch) => {
    for (const interview of interviews) dispatch(playbackProgressSaved({ interview, positionSec: 30 }));
  });
  return store;
}

test('only the 50 most recently watched interviews are kept', async () => {
  const interviews = Array.from({ length: 52 }, () => buildInterview());

  const { getState } = await launchWithProgress(interviews);

  const expectedIds = interviews
    .slice(2)
    .reverse()
    .map(({ id }) => id);
  expect(selectPlaybackProgress(getState()).map(({ interview }) => interview.id)).toEqual(expectedIds);
});

test('transcripts are not stored', async () => {
  const { getState } = await launchWithProgress([
    buildInterview({ transcript: [{ startSec: 0, text: 'Hello' }] }),
  ]);

  expect(selectPlaybackProgress(getState())[0].interview).not.toHaveProperty('transcript');
});

test('another account does not see the progress', async () => {
  const { getState, signIn } = await launchWithProgress();

  await signIn('user-ben');

  expect(selectPlaybackProgress(getState())).toEqual([]);
});

test('progress in storage version 1 is restored', async () => {
  const interview = buildInterview();
  await writeStoredSlice('playbackProgress', { entries: [{ interview, positionSec: 75 }] }, 1);

  const { getState } = await launchStore();

  expect(selectResumePositionSec(getState(), interview.id)).toBe(75);
});
