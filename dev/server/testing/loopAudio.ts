import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type AudioCodec,
  type EncodedPacket,
  type OutputFormat,
} from 'mediabunny';

/** Writes `packets` as the only track of a file in `format`. */
export async function muxPackets(
  packets: EncodedPacket[],
  codec: AudioCodec,
  metadata: Parameters<EncodedAudioPacketSource['add']>[1],
  format: OutputFormat,
): Promise<Buffer> {
  const source = new EncodedAudioPacketSource(codec);
  const output = new Output({ format, target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  for (const packet of packets) await source.add(packet, metadata);
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}

/** Cuts or repeats an m4a file's packets to `durationSec`, without an encoder. */
export async function loopAudio(m4a: Buffer, durationSec: number): Promise<Buffer> {
  const track = await new Input({ source: new BufferSource(m4a), formats: [MP4] }).getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('The m4a argument has no audio track.');

  const packets: EncodedPacket[] = [];
  let timestamp = 0;
  while (timestamp < durationSec) {
    for await (const packet of new EncodedPacketSink(track).packets()) {
      if (timestamp >= durationSec) break;
      packets.push(packet.clone({ timestamp }));
      timestamp += packet.duration;
    }
  }
  return muxPackets(packets, 'aac', { decoderConfig }, new Mp4OutputFormat());
}
