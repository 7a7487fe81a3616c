/**
 * Packs an output layer's weights in the format of `getClassWeightFileName`. An activation map is scaled to a
 * peak of 1, so the scale of a row is not needed.
 */
export function packClassWeights(
  rowCount: number,
  channelCount: number,
  getWeight: (row: number, channel: number) => number,
): Int8Array {
  const packedWeights = new Int8Array(rowCount * channelCount);
  for (let row = 0; row < rowCount; row++) {
    const weights = Array.from({ length: channelCount }, (_, channel) => getWeight(row, channel));
    const scale = 127 / Math.max(...weights.map(Math.abs));
    packedWeights.set(
      weights.map((weight) => Math.round(weight * scale)),
      row * channelCount,
    );
  }
  return packedWeights;
}
