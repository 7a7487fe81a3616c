/** Reads the parts of a TensorFlow Lite file that the conversion needs. Field numbers follow its schema.fbs. */
import { ByteBuffer } from 'flatbuffers';

export interface TfliteTensor {
  shape: number[];
  /** A value of the schema's `TensorType`. */
  type: number;
  /** Empty unless the tensor is a constant. */
  data: Uint8Array;
  /** Empty for a float tensor; one per channel or one in all for a quantized tensor. */
  scales: number[];
  zeroPoints: number[];
}

export interface TfliteOperator {
  /** A value of the schema's `BuiltinOperator`. */
  opcode: number;
  inputs: number[];
  output: number;
  /** The following three are meaningful for convolutions only. */
  hasSamePadding: boolean;
  strideX: number;
  strideY: number;
}

export interface TfliteModel {
  tensors: TfliteTensor[];
  operators: TfliteOperator[];
  inputTensor: number;
}

class Table {
  constructor(
    private readonly buffer: ByteBuffer,
    private readonly position: number,
  ) {}

  /** Returns null for a field that holds its default value. */
  private getFieldPosition(field: number): number | null {
    const offset = this.buffer.__offset(this.position, 4 + 2 * field);
    return offset === 0 ? null : this.position + offset;
  }

  readInteger(field: number, type: 'Int8' | 'Int32'): number {
    const position = this.getFieldPosition(field);
    return position === null ? 0 : this.buffer[`read${type}`](position);
  }

  readTable(field: number): Table | null {
    const position = this.getFieldPosition(field);
    return position === null ? null : new Table(this.buffer, this.buffer.__indirect(position));
  }

  private getElementPositions(field: number, elementSize: number): number[] {
    const position = this.getFieldPosition(field);
    if (position === null) return [];
    const start = this.buffer.__vector(position);
    return Array.from(
      { length: this.buffer.__vector_len(position) },
      (_, index) => start + index * elementSize,
    );
  }

  readNumbers(field: number, type: 'Int32' | 'Int64' | 'Float32'): number[] {
    return this.getElementPositions(field, type === 'Int64' ? 8 : 4).map((position) =>
      Number(this.buffer[`read${type}`](position)),
    );
  }

  readTables(field: number): Table[] {
    return this.getElementPositions(field, 4).map(
      (position) => new Table(this.buffer, this.buffer.__indirect(position)),
    );
  }

  readBytes(field: number): Uint8Array {
    const position = this.getFieldPosition(field);
    if (position === null) return new Uint8Array();
    const start = this.buffer.__vector(position);
    return this.buffer.bytes().subarray(start, start + this.buffer.__vector_len(position));
  }
}

const CONVOLUTION_OPCODES = [3, 4];

export function parseTfliteModel(bytes: Uint8Array): TfliteModel {
  const buffer = new ByteBuffer(bytes);
  const model = new Table(buffer, buffer.__indirect(0));
  const opcodes = model.readTables(1).map((operatorCode) => operatorCode.readInteger(0, 'Int8'));
  const buffers = model.readTables(4);
  const [subgraph] = model.readTables(2);
  if (!subgraph) throw new Error('The TensorFlow Lite file has no subgraph.');

  return {
    inputTensor: subgraph.readNumbers(1, 'Int32')[0] ?? 0,
    tensors: subgraph.readTables(0).map((tensor) => ({
      shape: tensor.readNumbers(0, 'Int32'),
      type: tensor.readInteger(1, 'Int8'),
      data: buffers[tensor.readInteger(2, 'Int32')]?.readBytes(0) ?? new Uint8Array(),
      scales: tensor.readTable(4)?.readNumbers(2, 'Float32') ?? [],
      zeroPoints: tensor.readTable(4)?.readNumbers(3, 'Int64') ?? [],
    })),
    operators: subgraph.readTables(3).map((operator) => {
      const opcode = opcodes[operator.readInteger(0, 'Int32')] ?? -1;
      const options = CONVOLUTION_OPCODES.includes(opcode) ? operator.readTable(4) : null;
      return {
        opcode,
        inputs: operator.readNumbers(1, 'Int32'),
        output: operator.readNumbers(2, 'Int32')[0] ?? -1,
        hasSamePadding: options?.readInteger(0, 'Int8') === 0,
        strideX: options?.readInteger(1, 'Int32') ?? 1,
        strideY: options?.readInteger(2, 'Int32') ?? 1,
      };
    }),
  };
}
