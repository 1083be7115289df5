import {
  AppendOnlyStreamTarget,
  Conversion,
  CustomSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { API_LIMITS } from '../api/limits.generated.ts';
import type { FailureReason } from './repository.ts';
import { isTruncated } from './truncation.ts';
import { StorageReadError, type UploadedFile } from './uploaded-file.ts';

const DURATION_LIMITS = API_LIMITS.VideoCvInput.durationSec;
/** A camera that stops at 60 seconds writes a slightly longer file. */
const DURATION_TOLERANCE_SEC = 1;
/** Over a minute at 240 frames a second. Each packet takes memory, however small it is. */
export const MAX_PACKET_COUNT = 20_000;

type RemuxResult = { content: Uint8Array[]; durationSec: number } | { failureReason: FailureReason };

// Its warnings about unsupported codecs would be plain text in the server's JSON log.
Logging.level = LogLevel.Silent;

async function remuxInput(input: Input): Promise<RemuxResult> {
  if (!(await input.getPrimaryVideoTrack())) return { failureReason: 'not_a_video' };
  const durationSec = await input.computeDuration();
  if (durationSec > DURATION_LIMITS.maximum + DURATION_TOLERANCE_SEC) return { failureReason: 'too_long' };

  const content: Uint8Array[] = [];
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new AppendOnlyStreamTarget(new WritableStream({ write: (bytes) => void content.push(bytes) })),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    // Replaces the camera's tags, which include its coordinates.
    tags: {},
  });
  // A track with an unsupported codec is discarded, which would publish a video without its picture or sound.
  if (conversion.discardedTracks.length > 0) return { failureReason: 'not_a_video' };
  for (const track of conversion.utilizedTracks) {
    const { packetCount } = await track.computePacketStats(MAX_PACKET_COUNT + 1);
    if (packetCount > MAX_PACKET_COUNT) return { failureReason: 'not_a_video' };
  }
  await conversion.execute();

  const { minimum, maximum } = DURATION_LIMITS;
  return { content, durationSec: Math.min(Math.max(Math.round(durationSec), minimum), maximum) };
}

/** Validates an MP4 or MOV file, and copies its video and audio to a fast-start MP4 without metadata. */
export async function remuxVideo(file: UploadedFile): Promise<RemuxResult> {
  if (await isTruncated(file)) return { failureReason: 'not_a_video' };

  const source = new CustomSource({
    getSize: () => file.sizeBytes,
    read: file.readBytes,
    prefetchProfile: 'fileSystem',
    // By default, a failed prefetch is an unhandled rejection. A read that needs those bytes reports its own error.
    handleUnhandledError: () => undefined,
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    return await remuxInput(input);
  } catch (error) {
    if (error instanceof StorageReadError) throw error;
    // mediabunny has no error class for a malformed file.
    return { failureReason: 'not_a_video' };
  } finally {
    input.dispose();
  }
}
