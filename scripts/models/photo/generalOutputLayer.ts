import { packClassWeights } from './classWeights';
import { DataType, type OnnxGraphBuilder } from './onnxGraphBuilder';

/** The general model's output layer, which is published apart from the model, with 4-bit weights. */
export interface GeneralOutputLayer {
  rowCount: number;
  channelCount: number;
  /** The number of consecutive weights that share a scale. */
  blockSize: number;
  /** float16. */
  scales: Buffer;
  /** float32. */
  biases: Buffer;
  /** Two weights a byte, the low nibble first, each as its value plus 8. */
  weights: Uint8Array;
}

const HEADER_BYTES = 24;

export function parseGeneralOutputLayer(bytes: Buffer): GeneralOutputLayer {
  const rowCount = bytes.readInt32LE(8);
  const channelCount = bytes.readInt32LE(12);
  const blockSize = bytes.readInt32LE(16);
  const biasOffset = HEADER_BYTES + rowCount * (channelCount / blockSize) * 2;
  const weightOffset = biasOffset + rowCount * 4;
  const signedWeights = bytes.subarray(weightOffset, weightOffset + (rowCount * channelCount) / 2);
  return {
    rowCount,
    channelCount,
    blockSize,
    scales: bytes.subarray(HEADER_BYTES, biasOffset),
    biases: bytes.subarray(biasOffset, weightOffset),
    // Inverting the sign bit of a two's complement nibble adds 8.
    weights: signedWeights.map((byte) => byte ^ 0x88),
  };
}

/** Returns the logits for `pooledFeatures`, of shape [1, channel]. */
export function addGeneralOutputLayer(
  builder: OnnxGraphBuilder,
  { rowCount, channelCount, blockSize, scales, biases, weights }: GeneralOutputLayer,
  pooledFeatures: string,
): string {
  const blockCount = channelCount / blockSize;
  const storedScales = builder.addConstant(DataType.FLOAT16, [rowCount * blockCount], scales);
  const operands = [
    pooledFeatures,
    builder.addConstant(DataType.UINT8, [rowCount, blockCount, blockSize / 2], weights),
    builder.addNode('Cast', [storedScales], { to: DataType.FLOAT }),
  ];
  // Accuracy level 4 multiplies in int8, several times faster than unpacking the weights to float32.
  const attributes = { K: channelCount, N: rowCount, bits: 4, block_size: blockSize, accuracy_level: 4 };
  const product = builder.addNode('com.microsoft.MatMulNBits', operands, attributes);
  return builder.addNode('Add', [product, builder.addConstant(DataType.FLOAT, [rowCount], biases)]);
}

/** Node 20 has no Float16Array. */
function decodeFloat16(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const significand = (bits & 0x3ff) / 1024 + (exponent === 0 ? 0 : 1);
  return (bits >> 15 ? -1 : 1) * significand * 2 ** (Math.max(exponent, 1) - 15);
}

export function packGeneralClassWeights(layer: GeneralOutputLayer, rowCount: number): Int8Array {
  return packClassWeights(rowCount, layer.channelCount, (row, channel) => {
    const index = row * layer.channelCount + channel;
    const nibble = ((layer.weights[index >> 1] ?? 0) >> (4 * (index % 2))) & 0xf;
    return (nibble - 8) * decodeFloat16(layer.scales.readUInt16LE(2 * Math.floor(index / layer.blockSize)));
  });
}
