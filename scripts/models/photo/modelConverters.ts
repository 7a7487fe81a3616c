/**
 * Gives the five published models one input format, and the three classifiers the same two outputs:
 * `logits` [1, row] and `features` [1, channel, side, side], the feature map that the output layer pools.
 */
import { CLASSIFIER_INPUT_SIDE, POSE_INPUT_SIDE } from '@fernlark/functions/src/photo/photoModelFiles';
import { packClassWeights } from './classWeights';
import { replaceIntegerConvolutions } from './floatConvolutions';
import {
  addGeneralOutputLayer,
  packGeneralClassWeights,
  parseGeneralOutputLayer,
} from './generalOutputLayer';
import { DataType, decodeModel, OnnxGraphBuilder } from './onnxGraphBuilder';
import { addDequantizedConstant, addTfliteOperators, getTensor, OPCODE } from './tfliteConversion';
import { parseTfliteModel } from './tfliteModel';

export interface ConvertedClassifier {
  model: Uint8Array;
  classWeights: Int8Array;
}

const IMAGENET_MEAN = [123.675, 116.28, 103.53];
const IMAGENET_DEVIATION = [58.395, 57.12, 57.375];

const GENERAL_FEATURE_TENSOR = 946;
/** The rows from here on hold no animal. */
const GENERAL_ANIMAL_ROW_LIMIT = 4135;
const INSECT_FEATURE_TENSOR = 167;
const BIRD_OUTPUT_LAYER = { rowCount: 11_000, labelledRowCount: 10_964, channelCount: 512, zeroPoint: 79 };

function encodeClassifier(builder: OnnxGraphBuilder, logits: string, features: string): Uint8Array {
  builder.addAlias(logits, 'logits');
  builder.addAlias(features, 'features');
  return builder.encodeModel(['logits', 'features']);
}

function addPooling(builder: OnnxGraphBuilder, features: string): string {
  return builder.addNode('Flatten', [builder.addNode('GlobalAveragePool', [features])]);
}

export function convertGeneralModel(tfliteBytes: Buffer, outputLayerBytes: Buffer): ConvertedClassifier {
  const builder = new OnnxGraphBuilder();
  const input = builder.addPixelInput(CLASSIFIER_INPUT_SIDE.general, [0], [1]);
  const features = addTfliteOperators(builder, parseTfliteModel(tfliteBytes), input, GENERAL_FEATURE_TENSOR);
  const outputLayer = parseGeneralOutputLayer(outputLayerBytes);
  const logits = addGeneralOutputLayer(builder, outputLayer, addPooling(builder, features));
  return {
    model: encodeClassifier(builder, logits, features),
    classWeights: packGeneralClassWeights(outputLayer, GENERAL_ANIMAL_ROW_LIMIT),
  };
}

export function convertInsectModel(tfliteBytes: Buffer): ConvertedClassifier {
  const model = parseTfliteModel(tfliteBytes);
  const builder = new OnnxGraphBuilder();
  const input = builder.addPixelInput(CLASSIFIER_INPUT_SIDE.insect, [128], [128]);
  const features = addTfliteOperators(builder, model, input, INSECT_FEATURE_TENSOR);

  const outputLayer = model.operators.find(({ opcode }) => opcode === OPCODE.fullyConnected);
  const weights = getTensor(model, outputLayer?.inputs[1]);
  const biases = getTensor(model, outputLayer?.inputs[2]);
  const constants = [weights, biases].map((tensor) => addDequantizedConstant(builder, tensor));
  const logits = builder.addNode('Gemm', [addPooling(builder, features), ...constants], { transB: 1 });

  const [rowCount = 0, channelCount = 0] = weights.shape;
  const [zeroPoint = 0] = weights.zeroPoints;
  return {
    model: encodeClassifier(builder, logits, features),
    classWeights: packClassWeights(
      rowCount,
      channelCount,
      (row, channel) => (weights.data[row * channelCount + channel] ?? 0) - zeroPoint,
    ),
  };
}

/** The convolutions stay in uint8: in float32 they run a quarter faster but add over 200 MB of memory. */
export function convertBirdModel(onnxBytes: Buffer): ConvertedClassifier {
  const { rowCount, labelledRowCount, channelCount, zeroPoint } = BIRD_OUTPUT_LAYER;
  const builder = new OnnxGraphBuilder(decodeModel(onnxBytes));
  builder.addAlias(
    builder.addPixelInput(CLASSIFIER_INPUT_SIDE.bird, IMAGENET_MEAN, IMAGENET_DEVIATION),
    'l_x_',
  );
  const startEndAndAxis = [0, labelledRowCount, 1].map((value) =>
    builder.addConstant(DataType.INT32, [1], Int32Array.of(value)),
  );
  const logits = builder.addNode('Slice', ['fc_1', ...startEndAndAxis]);
  const weights = builder.getInitializerBytes('fc.weight_quantized');
  return {
    model: encodeClassifier(builder, logits, 'layer4_1'),
    classWeights: packClassWeights(
      labelledRowCount,
      channelCount,
      (row, channel) => (weights[channel * rowCount + row] ?? 0) - zeroPoint,
    ),
  };
}

/** The converted detector accepts any height and width that are multiples of 32. */
export function convertDetectorModel(onnxBytes: Buffer): Uint8Array {
  const builder = new OnnxGraphBuilder(decodeModel(onnxBytes));
  const bgrOrder = builder.addConstant(DataType.INT32, [3], Int32Array.of(2, 1, 0));
  const rgbInput = builder.addPixelInput(null, [0], [1]);
  builder.addAlias(builder.addNode('Gather', [rgbInput, bgrOrder], { axis: 1 }), 'images');
  return builder.encodeModel(['output']);
}

export function convertPoseModel(onnxBytes: Buffer): Uint8Array {
  const builder = new OnnxGraphBuilder(replaceIntegerConvolutions(decodeModel(onnxBytes)));
  builder.addAlias(builder.addPixelInput(POSE_INPUT_SIDE, IMAGENET_MEAN, IMAGENET_DEVIATION), 'input');
  return builder.encodeModel(['simcc_x', 'simcc_y']);
}
