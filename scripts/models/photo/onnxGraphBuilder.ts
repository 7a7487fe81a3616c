import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
export const { DataType } = TensorProto;

type Attributes = Record<string, string | number | number[]>;

function createAttribute([name, value]: [string, Attributes[string]]): onnx.IAttributeProto {
  if (typeof value === 'string')
    return { name, type: AttributeProto.AttributeType.STRING, s: Buffer.from(value) };
  if (typeof value === 'number') return { name, type: AttributeProto.AttributeType.INT, i: value };
  return { name, type: AttributeProto.AttributeType.INTS, ints: value };
}

const MICROSOFT_DOMAIN = 'com.microsoft';

export function decodeModel(bytes: Uint8Array): onnx.IModelProto {
  return ModelProto.decode(bytes);
}

/** Adds nodes to an ONNX model. Each method that adds a value returns the value's name. */
export class OnnxGraphBuilder {
  private readonly model: onnx.IModelProto;
  private readonly nodes: onnx.INodeProto[];
  private readonly initializers: onnx.ITensorProto[];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private valueCount = 0;

  /** Starts from the nodes of `sourceModel`, without its inputs and outputs, or from an empty graph. */
  constructor(sourceModel?: onnx.IModelProto) {
    this.model = sourceModel ?? {
      irVersion: 8,
      opsetImport: [{ version: 13 }, { domain: MICROSOFT_DOMAIN, version: 1 }],
    };
    this.nodes = this.model.graph?.node ?? [];
    this.initializers = this.model.graph?.initializer ?? [];
  }

  getInitializerBytes(name: string): Uint8Array {
    const bytes = this.initializers.find((initializer) => initializer.name === name)?.rawData;
    if (!bytes) throw new Error(`The model has no initializer ${name}.`);
    return bytes;
  }

  addConstant(dataType: onnx.TensorProto.DataType, dims: number[], data: ArrayBufferView): string {
    const name = `constant_${this.valueCount++}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dataType, dims, rawData });
    return name;
  }

  addFloats(values: number[], dims: number[]): string {
    return this.addConstant(DataType.FLOAT, dims, Float32Array.from(values));
  }

  /** `opType` is a standard operator, or `com.microsoft.` followed by one of ONNX Runtime's own. */
  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const output = `value_${this.valueCount++}`;
    this.nodes.push({
      opType: opType.replace(`${MICROSOFT_DOMAIN}.`, ''),
      domain: opType.startsWith(MICROSOFT_DOMAIN) ? MICROSOFT_DOMAIN : '',
      input,
      output: [output],
      attribute: Object.entries(attributes).map(createAttribute),
    });
    return output;
  }

  /** Makes `value` available as `name`, for an output or for the former input of the source model. */
  addAlias(value: string, name: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
  }

  /**
   * Adds the input `pixels` (uint8, [1, height, width, 3]) and returns `(pixels - mean) / deviation` as float32
   * NCHW. A null `side` accepts any height and width.
   */
  addPixelInput(side: number | null, mean: number[], deviation: number[]): string {
    const getDimension = (dimParam: string) => (side === null ? { dimParam } : { dimValue: side });
    const dim = [{ dimValue: 1 }, getDimension('height'), getDimension('width'), { dimValue: 3 }];
    this.inputs.push({ name: 'pixels', type: { tensorType: { elemType: DataType.UINT8, shape: { dim } } } });
    const planes = this.addNode('Transpose', ['pixels'], { perm: [0, 3, 1, 2] });
    const floats = this.addNode('Cast', [planes], { to: DataType.FLOAT });
    const centred = this.addNode('Sub', [floats, this.addFloats(mean, [mean.length, 1, 1])]);
    return this.addNode('Div', [centred, this.addFloats(deviation, [deviation.length, 1, 1])]);
  }

  /** Serializes the model with the float32 values in `outputNames` as its outputs. */
  encodeModel(outputNames: string[]): Uint8Array {
    const output = outputNames.map((name) => ({ name, type: { tensorType: { elemType: DataType.FLOAT } } }));
    const graph = {
      name: 'photo',
      node: this.nodes,
      initializer: this.initializers,
      input: this.inputs,
      output,
    };
    return ModelProto.encode({ ...this.model, graph }).finish();
  }
}
