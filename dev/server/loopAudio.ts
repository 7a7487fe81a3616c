import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type OutputFormat,
} from 'mediabunny';

/** Cuts or repeats an m4a file's packets to `durationSec`, without an encoder. */
export async function loopAudio(
  m4a: Buffer,
  durationSec: number,
  format: OutputFormat = new Mp4OutputFormat(),
): Promise<Buffer> {
  const track = await new Input({ source: new BufferSource(m4a), formats: [MP4] }).getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('The m4a argument has no audio track.');
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);

  const source = new EncodedAudioPacketSource('aac');
  const output = new Output({ format, target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  let timestamp = 0;
  while (timestamp < durationSec) {
    // The last packet is shorter than its audio.
    for (const packet of packets.slice(0, -1)) {
      if (timestamp >= durationSec) break;
      await source.add(packet.clone({ timestamp }), { decoderConfig });
      timestamp += packet.duration;
    }
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
