import {
  AppendOnlyStreamTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  type EncodedPacket,
  type Source,
} from 'mediabunny';
import { API_LIMITS } from '../api/limits.generated.ts';
import type { FailureReason } from './repository.ts';
import { StorageReadError } from './stored-source.ts';

const DURATION_LIMITS = API_LIMITS.VideoCvInput.durationSec;
/** A camera that stops at 60 seconds writes a slightly longer file. */
const DURATION_TOLERANCE_SEC = 1;

export type RemuxResult = { content: Uint8Array[]; durationSec: number } | { failureReason: FailureReason };

/** A truncated file reads as a shorter video, but its index still lists the packet after the last readable one. */
async function hasCompleteVideoTrack(input: Input): Promise<boolean> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) return false;
  const packetSink = new EncodedPacketSink(videoTrack);
  let lastPacket: EncodedPacket | undefined;
  for await (const packet of packetSink.packets()) lastPacket = packet;
  return (
    lastPacket !== undefined && (await packetSink.getNextPacket(lastPacket, { metadataOnly: true })) === null
  );
}

async function remuxInput(input: Input): Promise<RemuxResult> {
  if (!(await hasCompleteVideoTrack(input))) return { failureReason: 'not_a_video' };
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
    showWarnings: false,
  });
  if (!conversion.utilizedTracks.some((track) => track.isVideoTrack()))
    return { failureReason: 'not_a_video' };
  await conversion.execute();

  const { minimum, maximum } = DURATION_LIMITS;
  return { content, durationSec: Math.min(Math.max(Math.round(durationSec), minimum), maximum) };
}

/** Validates an MP4 or MOV file, and copies its video and audio to a fast-start MP4 without metadata. */
export async function remuxVideo(source: Source): Promise<RemuxResult> {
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
