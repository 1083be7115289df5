import { selectVideoUpload } from '../../../src/store/video-cv/uploadSlice';
import { writeStoredSlice } from '../../support';
import { launchStore } from '../../support/launchStore';

it('reads an upload that storage version 1 wrote', async () => {
  const upload = {
    state: { status: 'failed', reason: 'server_error' },
    recording: { fileName: 'take.mov', sizeBytes: 4_194_304, durationSec: 42 },
    videoCvId: 'video-1',
    sentBytes: 1_048_576,
  };
  await writeStoredSlice('videoUpload', { upload }, 1);

  const { getState } = await launchStore();

  expect(selectVideoUpload(getState())).toEqual(upload);
});

it.each(['text', {}, { state: { status: 'recorded' } }])('discards the corrupt upload %j', async (upload) => {
  await writeStoredSlice('videoUpload', { upload });

  const { getState } = await launchStore();

  expect(selectVideoUpload(getState())).toBeNull();
});
