import {
  BufferTarget,
  EncodedAudioPacketSource,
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
