import { saveRecording } from '../../../src/store/video-cv/recordingThunks';
import { selectVideoUpload, uploadRequested } from '../../../src/store/video-cv/uploadSlice';
import { RECORDING_BYTES } from '../../support/fakeVideoServices';
import { launchStore } from '../../support/launchStore';
import { addUploadHandlers } from '../uploadHandlers';

export const CHUNK_ROUTE = 'PUT /video-cv/{id}/chunk';

export async function launchWithRecording(sizeBytes = RECORDING_BYTES) {
  const app = await launchStore({}, []);
  const server = addUploadHandlers(app.api);
  app.services.recordingStorage.fileNames.add('take.mov');
  app.services.recordingStorage.saveFile.mockResolvedValue({ fileName: 'take.mov', sizeBytes });
  await app.runThunk(saveRecording('file:///cache/take.mov', 42));

  return {
    ...app,
    server,
    getUpload: () => selectVideoUpload(app.getState()),
    requestUpload: () => app.runThunk((dispatch) => dispatch(uploadRequested())),
  };
}
