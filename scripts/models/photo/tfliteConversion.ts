/**
 * Translates a convolutional TensorFlow Lite graph to float32 ONNX. Constants keep their stored type, so that the
 * file stays small; ONNX Runtime folds their dequantization when it loads the model.
 */
import type { onnx } from 'onnx-proto';
import { DataType, type OnnxGraphBuilder } from './onnxGraphBuilder';
import type { TfliteModel, TfliteOperator, TfliteTensor } from './tfliteModel';

export const OPCODE = { conv: 3, depthwiseConv: 4, dequantize: 6, fullyConnected: 9 };
const ONNX_OPERATOR_BY_OPCODE: Record<number, string> = {
  0: 'Add',
  14: 'Sigmoid',
  18: 'Mul',
  40: 'GlobalAveragePool',
  41: 'Sub',
};
const ONNX_TYPE_BY_TENSOR_TYPE: Record<number, onnx.TensorProto.DataType> = {
  0: DataType.FLOAT,
  1: DataType.FLOAT16,
  2: DataType.INT32,
  3: DataType.UINT8,
  9: DataType.INT8,
};

export function getTensor({ tensors }: TfliteModel, index: number | undefined): TfliteTensor {
  const tensor = tensors[index ?? -1];
  if (!tensor) throw new Error(`The TensorFlow Lite model has no tensor ${index}.`);
  return tensor;
}

/** `permutation` must move the axis of per-channel scales to the front. */
export function addDequantizedConstant(
  builder: OnnxGraphBuilder,
  { type, shape, data, scales, zeroPoints }: TfliteTensor,
  permutation?: number[],
): string {
  const dataType = ONNX_TYPE_BY_TENSOR_TYPE[type];
  if (dataType === undefined) throw new Error(`Tensor type ${type} is not supported.`);
  let value = builder.addConstant(dataType, shape, data);
  if (permutation) value = builder.addNode('Transpose', [value], { perm: permutation });
  if (scales.length === 0) return builder.addNode('Cast', [value], { to: DataType.FLOAT });
  const dims = scales.length === 1 ? [] : [scales.length];
  const storedZeroPoints = (dataType === DataType.INT32 ? Int32Array : Uint8Array).from(zeroPoints);
  const operands = [
    value,
    builder.addFloats(scales, dims),
    builder.addConstant(dataType, dims, storedZeroPoints),
  ];
  return builder.addNode('DequantizeLinear', operands, { axis: 0 });
}

/** Adds the operators from `input` (NCHW) up to the tensor `lastTensor`, and returns that tensor's value. */
export function addTfliteOperators(
  builder: OnnxGraphBuilder,
  model: TfliteModel,
  input: string,
  lastTensor: number,
): string {
  const valueByTensor = new Map([[model.inputTensor, input]]);
  const storedTensorByTensor = new Map<number, number | undefined>();

  function getConstant(index = -1): TfliteTensor {
    return getTensor(model, storedTensorByTensor.get(index) ?? index);
  }

  function getOperand(index: number): string {
    const value = valueByTensor.get(index);
    if (value) return value;
    // A constant operand holds one value, or one per channel, and NCHW has the channels in front.
    const tensor = getConstant(index);
    return addDequantizedConstant(builder, { ...tensor, shape: [tensor.shape.at(-1) ?? 1, 1, 1] });
  }

  function addConvolution({ opcode, inputs, hasSamePadding, strideX, strideY }: TfliteOperator): string {
    const [source = -1, weightTensor, biasTensor] = inputs;
    const weights = getConstant(weightTensor);
    const isDepthwise = opcode === OPCODE.depthwiseConv;
    const operands = [
      getOperand(source),
      addDequantizedConstant(builder, weights, isDepthwise ? [3, 0, 1, 2] : [0, 3, 1, 2]),
      addDequantizedConstant(builder, getConstant(biasTensor)),
    ];
    return builder.addNode('Conv', operands, {
      auto_pad: hasSamePadding ? 'SAME_UPPER' : 'VALID',
      strides: [strideY, strideX],
      group: isDepthwise ? (weights.shape[3] ?? 1) : 1,
    });
  }

  function addOperator(operator: TfliteOperator): string {
    if ([OPCODE.conv, OPCODE.depthwiseConv].includes(operator.opcode)) return addConvolution(operator);
    const opType = ONNX_OPERATOR_BY_OPCODE[operator.opcode];
    if (!opType) throw new Error(`Opcode ${operator.opcode} is not supported.`);
    // The second input of a mean lists its axes, which are always the two spatial ones.
    const inputs = opType === 'GlobalAveragePool' ? operator.inputs.slice(0, 1) : operator.inputs;
    return builder.addNode(opType, inputs.map(getOperand));
  }

  /** A uint8 tensor saturates at the ends of its range, which is also how such a model applies ReLU6. */
  function addSaturation(
    value: string,
    { scales: [scale], zeroPoints: [zeroPoint = 0] }: TfliteTensor,
  ): string {
    if (scale === undefined) return value;
    const bounds = [0, 255].map((bound) => builder.addFloats([(bound - zeroPoint) * scale], []));
    return builder.addNode('Clip', [value, ...bounds]);
  }

  for (const operator of model.operators) {
    if (operator.opcode === OPCODE.dequantize) {
      storedTensorByTensor.set(operator.output, operator.inputs[0]);
      continue;
    }
    const value = addSaturation(addOperator(operator), getTensor(model, operator.output));
    if (operator.output === lastTensor) return value;
    valueByTensor.set(operator.output, value);
  }
  throw new Error(`No operator writes tensor ${lastTensor}.`);
}
