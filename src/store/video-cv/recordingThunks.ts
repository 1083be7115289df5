import { videoCvApi } from '../api/videoCvEndpoints';
import type { AppThunk } from '../types';
import { recordingDiscarded, recordingSaved, selectVideoUpload } from './uploadSlice';

export function saveRecording(temporaryUri: string, durationSec: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.recordingStorage.saveFile(temporaryUri);
    dispatch(recordingSaved({ ...file, durationSec }));
  };
}

export function discardRecording(): AppThunk {
  return (dispatch, getState) => {
    const videoCvId = selectVideoUpload(getState())?.videoCvId;
    dispatch(recordingDiscarded());
    // If this request fails, the server purges the partial upload later.
    if (videoCvId) void dispatch(videoCvApi.endpoints.deleteVideoCv.initiate(videoCvId, { track: false }));
  };
}
