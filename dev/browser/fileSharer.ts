import type { FileSharer } from '../../src/services/fileSharer';

/** Downloads the file. */
export const browserFileSharer: FileSharer = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  // A download leaves no copy in the app.
  deleteSharedFiles: () => undefined,
};
