function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += (first[index] ?? 0) * (second[index] ?? 0);
  return sum;
}

/** Averages `channels`. One that opposes the mix so far is inverted first, or the two would cancel. */
export function downmixChannels(channels: Float32Array[]): Float32Array {
  const [firstChannel = new Float32Array()] = channels;
  if (channels.length <= 1) return firstChannel;
  const mix = new Float32Array(firstChannel.length);
  for (const channel of channels) {
    const gain = (computeDotProduct(mix, channel) < 0 ? -1 : 1) / channels.length;
    for (let index = 0; index < mix.length; index++)
      mix[index] = (mix[index] ?? 0) + gain * (channel[index] ?? 0);
  }
  return mix;
}
