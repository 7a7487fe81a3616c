import { BufferSource, EncodedPacketSink, Input, MP4, Mp4OutputFormat, type EncodedPacket } from 'mediabunny';
import { muxPackets } from './muxPackets';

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
