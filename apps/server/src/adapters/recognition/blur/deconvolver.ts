import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataType as DataType,
  type NodeProtoSchema,
  type TensorProtoSchema,
} from 'onnx-buf';
import { kernelOf, merged, scaled, twice, type Blur, type Kernel } from './blur';

/** The runtime works on this many pictures with each instruction. */
export const BATCH = 16;
const ROUNDS = 20;
/** These two keep the photo's grain from growing into strokes. */
const SMOOTHING = 0.08;
const GRAIN_INK = 0.015;
const BLACKEST_INK = 0.9;
const SLIGHT_SHARE = 0.0003;

type Step = MessageInitShape<typeof NodeProtoSchema>;

/** Collects the steps of a graph. Each gives the name of its result. */
function graphBuilder() {
  const node: Step[] = [];
  const initializer: MessageInitShape<typeof TensorProtoSchema>[] = [];

  function constant(floatData: number[], shape: number[] = []) {
    const name = `constant ${initializer.length}`;
    initializer.push({ name, floatData, dims: shape.map(BigInt), dataType: DataType.FLOAT });
    return name;
  }
  function step(opType: string, input: string[], attribute: Step['attribute'] = []) {
    const name = `step ${node.length}`;
    node.push({ opType, input, attribute, output: [name] });
    return name;
  }
  function convolution(kernel: Kernel) {
    const weighty = merged(kernel).filter(({ share }) => Math.abs(share) > SLIGHT_SHARE);
    const across = Math.max(...weighty.map(({ x }) => x));
    const down = Math.max(...weighty.map(({ y }) => y));
    const [rows, columns] = [2 * down + 1, 2 * across + 1];
    const shares = Array.from({ length: rows * columns }, () => 0);
    for (const { x, y, share } of kernel) {
      const at = (y + down) * columns + x + across;
      if (Math.abs(x) <= across && Math.abs(y) <= down) shares[at] = (shares[at] ?? 0) + share;
    }
    const weights = constant(Array.from({ length: BATCH }, () => shares).flat(), [
      BATCH,
      1,
      rows,
      columns,
    ]);
    const attributes = [
      { name: 'group', type: AttributeType.INT, i: BigInt(BATCH) },
      { name: 'pads', type: AttributeType.INTS, ints: [down, across, down, across].map(BigInt) },
    ];
    return (input: string) => step('Conv', [input, weights], attributes);
  }
  return { node, initializer, constant, step, convolution };
}

/**
 * An ONNX model that takes a batch of blurred ink, and finds the ink that would look like it once
 * blurred: gradient descent with momentum (FISTA), in which ink is never negative. That bound
 * brings back detail and keeps halos away. In plain JavaScript it takes thirty times as long.
 */
export function deconvolver(blur: Blur, side: number): Uint8Array {
  const { constant, step, convolution, ...graph } = graphBuilder();
  const kernel = kernelOf(blur);
  const descend = convolution([
    { x: 0, y: 0, share: 1 - SMOOTHING },
    ...scaled(kernelOf({ spread: 0.7 }), SMOOTHING),
    ...scaled(twice(kernel), -1),
  ]);
  const pull = step('Sub', [convolution(kernel)('seen'), constant([GRAIN_INK])]);
  const bounds = [constant([0]), constant([BLACKEST_INK])];
  let [ink, guess] = ['seen', 'seen'];
  for (let round = 0; round < ROUNDS; round++) {
    const next = step('Clip', [step('Add', [descend(guess), pull]), ...bounds]);
    const momentum = step('Mul', [step('Sub', [next, ink]), constant([round / (round + 3)])]);
    [ink, guess] = [next, step('Add', [next, momentum])];
  }
  const dim = [1, BATCH, side, side].map((size) => ({
    value: { case: 'dimValue', value: BigInt(size) } as const,
  }));
  const type = {
    value: { case: 'tensorType', value: { elemType: DataType.FLOAT, shape: { dim } } },
  } as const;
  const model = create(ModelProtoSchema, {
    irVersion: 8n,
    opsetImport: [{ version: 13n }],
    graph: { ...graph, input: [{ name: 'seen', type }], output: [{ name: ink, type }] },
  });
  return toBinary(ModelProtoSchema, model);
}
