import { EncodedPacket, Mp4OutputFormat, WebMOutputFormat, type OutputFormat } from 'mediabunny';
import { muxPackets } from './muxPackets';

const SAMPLE_RATE = 48_000;

/** One packet of silence and the configuration of each codec, for mono audio at `SAMPLE_RATE`. */
const SILENT_STREAMS = {
  aac: { codec: 'mp4a.40.2', descriptionHex: '1188', packetHex: '00c800802380', packetSampleCount: 1024 },
  opus: {
    codec: 'opus',
    descriptionHex: '4f707573486561640101000080bb0000000000',
    packetHex: 'f8fffe',
    packetSampleCount: 960,
  },
};

function encodeSilence(
  codecName: 'aac' | 'opus',
  format: OutputFormat,
  durationSec: number,
): Promise<Buffer> {
  const { codec, descriptionHex, packetHex, packetSampleCount } = SILENT_STREAMS[codecName];
  const decoderConfig = {
    codec,
    sampleRate: SAMPLE_RATE,
    numberOfChannels: 1,
    description: Buffer.from(descriptionHex, 'hex'),
  };
  const packetBytes = Buffer.from(packetHex, 'hex');
  const packetSec = packetSampleCount / SAMPLE_RATE;
  const packets = Array.from(
    { length: Math.ceil(durationSec / packetSec) },
    (_, index) => new EncodedPacket(packetBytes, 'key', index * packetSec, packetSec),
  );
  return muxPackets(packets, codecName, { decoderConfig }, format);
}

/** Phones write the index last; `in-memory` puts it first, where it survives truncation. */
export function createSilentM4a(
  durationSec: number,
  fastStart: 'in-memory' | false = false,
): Promise<Buffer> {
  return encodeSilence('aac', new Mp4OutputFormat({ fastStart }), durationSec);
}

/** Like a browser's MediaRecorder, it declares no duration. */
export function createSilentWebm(durationSec: number): Promise<Buffer> {
  return encodeSilence('opus', new WebMOutputFormat({ appendOnly: true }), durationSec);
}
