import fc from 'fast-check';
import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Mp4OutputFormat, Output } from 'mediabunny';
import { expect, it } from 'vitest';
import { MAX_PACKET_COUNT, remuxVideo } from '../../src/video-cv/remux.ts';
import { isTruncated } from '../../src/video-cv/truncation.ts';
import type { UploadedFile } from '../../src/video-cv/uploaded-file.ts';
import { RECORDING } from '../support/videos.ts';

function createFile(content: Buffer): UploadedFile {
  return { sizeBytes: content.length, readBytes: async (start, end) => content.subarray(start, end) };
}

async function buildTenSecondVideo(packetCount: number) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const packetSource = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(packetSource);
  await output.start();
  const durationSec = 10 / packetCount;
  for (let index = 0; index < packetCount; index++) {
    await packetSource.add(new EncodedPacket(new Uint8Array(1), 'key', index * durationSec, durationSec), {
      decoderConfig: { codec: 'vp8', codedWidth: 16, codedHeight: 16 },
    });
  }
  await output.finalize();
  return createFile(Buffer.from(output.target.buffer!));
}

it.each([
  [2400, { durationSec: 10 }],
  [MAX_PACKET_COUNT + 1, { failureReason: 'not_a_video' }],
])('gives %i packets in ten seconds the result %j', async (packetCount, expected) => {
  expect(await remuxVideo(await buildTenSecondVideo(packetCount))).toMatchObject(expected);
});

it.each([
  [32n, false],
  [33n, true],
])('reads the 64-bit size %i of a 32-byte media box as truncated: %s', async (declaredSize, expected) => {
  const content = Buffer.alloc(32);
  content.writeUInt32BE(1, 0);
  content.write('mdat', 4);
  content.writeBigUInt64BE(declaredSize, 8);

  expect(await isTruncated(createFile(content))).toBe(expected);
});

it('gives a file with a corrupt index either a failure reason or a valid duration', async () => {
  const offsets = fc.integer({ min: RECORDING.indexOf('moov'), max: RECORDING.length - 1 });

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(255), async (offset, byte) => {
      const result = await remuxVideo(createFile(Buffer.from(RECORDING.with(offset, byte))));

      expect('failureReason' in result || (result.durationSec >= 1 && result.durationSec <= 60)).toBe(true);
    }),
    { seed: 20270110, numRuns: 150 },
  );
});
