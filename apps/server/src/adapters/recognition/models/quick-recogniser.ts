import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, TensorShapeProto_DimensionSchema, type GraphProto } from 'onnx-buf';

/** The recogniser was trained on strips 32, 48 and 64 pixels high, and exported for 48 only. */
export const QUICK_HEIGHT = 32;
const PIXELS_PER_ROW = 16;

function lowerStrips(graph: GraphProto): void {
  const input = graph.input[0]?.type?.value;
  if (input?.case !== 'tensorType') throw new Error('The recogniser takes no picture');
  const value = { case: 'dimValue', value: BigInt(QUICK_HEIGHT) } as const;
  input.value.shape?.dim.splice(2, 1, create(TensorShapeProto_DimensionSchema, { value }));
  const pooling = graph.node.find(({ opType }) => opType === 'AveragePool');
  for (const { name, ints } of pooling?.attribute ?? []) {
    if (name === 'kernel_shape' || name === 'strides')
      ints[0] = BigInt(QUICK_HEIGHT / PIXELS_PER_ROW);
  }
}

/** The last layer has a column of weights for each character, and nearly all are Chinese. */
function keepCharacters(graph: GraphProto, kept: readonly number[], all: number): void {
  const tensors = graph.node.flatMap(({ attribute }) => attribute.flatMap(({ t }) => t ?? []));
  for (const tensor of tensors.filter(({ dims }) => dims.at(-1) === BigInt(all))) {
    const weights = new Float32Array(new Uint8Array(tensor.rawData).buffer);
    const narrow = Float32Array.from({ length: (weights.length / all) * kept.length }, (_, at) => {
      const [row, column] = [Math.floor(at / kept.length), kept[at % kept.length] ?? 0];
      return weights[row * all + column] ?? 0;
    });
    tensor.rawData = new Uint8Array(narrow.buffer);
    tensor.dims.splice(-1, 1, BigInt(kept.length));
  }
  const output = graph.output[0]?.type?.value;
  if (output?.case === 'tensorType') output.value.shape = undefined;
}

/** The recogniser for lower strips and for the `kept` of `all` characters, in half the time. */
export function quickRecogniser(
  file: Uint8Array,
  kept: readonly number[],
  all: number,
): Uint8Array {
  const model = fromBinary(ModelProtoSchema, file);
  if (!model.graph) return file;
  lowerStrips(model.graph);
  keepCharacters(model.graph, kept, all);
  return toBinary(ModelProtoSchema, model);
}
