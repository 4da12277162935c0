import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type GraphProto,
  type ValueInfoProto,
} from 'onnx-buf';

// The models are changed as they load, so that they do only the work that the reader needs.

type Edit = (graph: GraphProto) => void;

/** The recogniser was trained on strips 32, 48 and 64 pixels high, and exported for 48 only. */
export const QUICK_HEIGHT = 32;
const PIXELS_PER_ROW = 16;

export function edited(file: Uint8Array, ...edits: Edit[]): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  const { graph } = model;
  if (!graph) throw new Error('A model has no graph');
  for (const edit of edits) edit(graph);
  return toBinary(ModelProtoSchema, model);
}

/** Gives an input or output another name and any shape. Returns the name that it had. */
function replace([end]: ValueInfoProto[], name: string): string {
  if (end?.type?.value.case !== 'tensorType') throw new Error('A model has no tensor at one end');
  end.type.value.value.shape = undefined;
  const old = end.name;
  end.name = name;
  return old;
}

const alongAxis = (axis: bigint) => [{ name: 'axis', type: AttributeType.INT, i: axis }];

/** Takes one plane of grey in place of three of colour. */
export const greyInput: Edit = (graph) => {
  const output = [replace(graph.input, 'grey')];
  const input = ['grey', 'grey', 'grey'];
  graph.node.unshift(
    create(NodeProtoSchema, { opType: 'Concat', input, output, attribute: alongAxis(1n) }),
  );
};

export const lowStrips: Edit = (graph) => {
  const pooling = graph.node.find(({ opType }) => opType === 'AveragePool');
  for (const { name, ints } of pooling?.attribute ?? []) {
    if (name === 'kernel_shape' || name === 'strides')
      ints[0] = BigInt(QUICK_HEIGHT / PIXELS_PER_ROW);
  }
};

/** Weighs every character, so that a Chinese look-alike lowers the confidence, but reports the `kept`. */
export function reportOnly(kept: readonly number[]): Edit {
  return (graph) => {
    const input = [replace(graph.output, 'chances'), 'kept'];
    const dims = [BigInt(kept.length)];
    graph.initializer.push(
      create(TensorProtoSchema, {
        name: 'kept',
        dims,
        dataType: DataType.INT32,
        int32Data: [...kept],
      }),
    );
    graph.node.push(
      create(NodeProtoSchema, {
        opType: 'Gather',
        input,
        output: ['chances'],
        attribute: alongAxis(2n),
      }),
    );
  };
}

/** The last layer has a column of weights for each of `all` characters, and nearly all are Chinese. */
export function weighOnly(kept: readonly number[], all: number): Edit {
  return (graph) => {
    const tensors = graph.node.flatMap(({ attribute }) => attribute.flatMap(({ t }) => t ?? []));
    for (const tensor of tensors.filter(({ dims }) => dims.at(-1) === BigInt(all))) {
      const weights = new Float32Array(new Uint8Array(tensor.rawData).buffer);
      const narrow = Float32Array.from(
        { length: (weights.length / all) * kept.length },
        (_, at) => {
          const [row, column] = [Math.floor(at / kept.length), kept[at % kept.length] ?? 0];
          return weights[row * all + column] ?? 0;
        },
      );
      tensor.rawData = new Uint8Array(narrow.buffer);
      tensor.dims.splice(-1, 1, BigInt(kept.length));
    }
    replace(graph.output, graph.output[0]?.name ?? '');
  };
}
