/**
 * A dynamically quantized model computes each convolution as
 * `Mul(Cast(ConvInteger(DynamicQuantizeLinear(x), weights)), Mul(inputScale, weightScale))`. ONNX Runtime neither
 * fuses that with its neighbours nor spreads it well over threads, so a float32 `Conv` is faster.
 */
import type { onnx } from 'onnx-proto';

type Node = onnx.INodeProto;

function findNode(nodes: Node[], opType: string, side: 'input' | 'output', value = ''): Node {
  const node = nodes.find((candidate) => candidate.opType === opType && candidate[side]?.includes(value));
  if (!node) throw new Error(`The model has no ${opType} node with the ${side} ${value}.`);
  return node;
}

/** The weights stay uint8 in the file; ONNX Runtime folds their dequantization when it loads the model. */
function createFloatConvolution(nodes: Node[], convolution: Node): { replacedNode: Node; newNodes: Node[] } {
  const [quantizedInput, weights = '', , zeroPoint = ''] = convolution.input ?? [];
  const quantization = findNode(nodes, 'DynamicQuantizeLinear', 'output', quantizedInput);
  const cast = findNode(nodes, 'Cast', 'input', convolution.output?.[0]);
  const rescaling = findNode(nodes, 'Mul', 'input', cast.output?.[0]);
  const scaleProduct = findNode(nodes, 'Mul', 'output', rescaling.input?.[1]);
  const [input = ''] = quantization.input ?? [];
  const [, weightScale = ''] = scaleProduct.input ?? [];

  const floatWeights = `${weights}_float`;
  const newNodes = [
    { opType: 'DequantizeLinear', input: [weights, weightScale, zeroPoint], output: [floatWeights] },
    {
      opType: 'Conv',
      input: [input, floatWeights],
      output: rescaling.output ?? [],
      attribute: convolution.attribute ?? [],
    },
  ];
  return { replacedNode: rescaling, newNodes };
}

/** ONNX Runtime also runs a node whose outputs are never read. `nodes` must be in topological order. */
function removeUnusedNodes(nodes: Node[], outputNames: string[]): Node[] {
  const usedValues = new Set(outputNames);
  const usedNodes: Node[] = [];
  for (const node of nodes.toReversed()) {
    if (!node.output?.some((value) => usedValues.has(value))) continue;
    usedNodes.unshift(node);
    for (const value of node.input ?? []) usedValues.add(value);
  }
  return usedNodes;
}

/** Returns `model` with a float32 `Conv` in place of each `ConvInteger`. */
export function replaceIntegerConvolutions(model: onnx.IModelProto): onnx.IModelProto {
  const nodes = model.graph?.node ?? [];
  const replacements = nodes
    .filter(({ opType }) => opType === 'ConvInteger')
    .map((convolution) => createFloatConvolution(nodes, convolution));
  const floatNodes = nodes.flatMap(
    (node) => replacements.find(({ replacedNode }) => replacedNode === node)?.newNodes ?? [node],
  );
  const outputNames = (model.graph?.output ?? []).map(({ name }) => name ?? '');
  return { ...model, graph: { ...model.graph, node: removeUnusedNodes(floatNodes, outputNames) } };
}
