import { userDataCleared } from './sessionSlice';
import type { AppStartListening } from './types';

/** Deletes the last data export together with the rest of the user's data. */
export function addSharedFilesListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: userDataCleared,
    effect: (_action, { extra }) => extra.services.fileSharer.deleteSharedFiles(),
  });
}
