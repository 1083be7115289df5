import type { UploadedFile } from './uploaded-file.ts';

// An MP4 or MOV file is a sequence of boxes. Each starts with a 32-bit size and a four-letter type. A size of 1
// means that a 64-bit size follows, and a size of 0 that the box extends to the end of the file.
const MAX_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 1000;

/** Whether a media box declares more bytes than the file has. mediabunny reads such a file as a shorter video. */
export async function isTruncated(file: UploadedFile): Promise<boolean> {
  let offset = 0;
  for (
    let boxCount = 0;
    boxCount < MAX_BOX_COUNT && offset + MAX_HEADER_BYTES <= file.sizeBytes;
    boxCount++
  ) {
    const header = await file.readBytes(offset, offset + MAX_HEADER_BYTES);
    const size = header.readUInt32BE(0);
    if (size === 0) return false;
    offset += size === 1 ? Number(header.readBigUInt64BE(8)) : size;
    if (header.toString('latin1', 4, 8) === 'mdat' && offset > file.sizeBytes) return true;
  }
  return false;
}
