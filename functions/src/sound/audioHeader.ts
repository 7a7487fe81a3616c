import { ADTS, BufferSource, FLAC, Input, MATROSKA, MP3, MP4, OGG, QTFF, WAVE, WEBM } from 'mediabunny';

export interface AudioHeader {
  durationSec: number;
  sampleRate: number;
  channelCount: number;
  isWebm: boolean;
}

/** Reads the container without decoding audio. Throws if `audio` is not a readable audio file. */
export async function readAudioHeader(audio: Buffer): Promise<AudioHeader> {
  const input = new Input({
    source: new BufferSource(audio),
    formats: [MP4, QTFF, WEBM, MATROSKA, WAVE, OGG, FLAC, MP3, ADTS],
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new Error('The file has no audio track.');
    // A truncated file declares more than its packets hold; a browser's MediaRecorder declares less, or nothing.
    const endSec = Math.max((await track.getDurationFromMetadata()) ?? 0, await track.computeDuration());
    return {
      durationSec: endSec - Math.max(0, await track.getFirstTimestamp()),
      sampleRate: await track.getSampleRate(),
      channelCount: await track.getNumberOfChannels(),
      isWebm: (await input.getFormat()) === WEBM,
    };
  } finally {
    input.dispose();
  }
}
