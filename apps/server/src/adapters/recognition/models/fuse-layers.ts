import { create, type MessageInitShape } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  NodeProtoSchema,
  TensorProto_DataType as DataType,
  TensorProtoSchema,
  type GraphProto,
  type NodeProto,
  type TensorProto,
} from 'onnx-buf';
import { sum } from '@tandem/core/reading';

/** A layer as PP-OCRv4 was exported: a convolution, `a·x + b`, a hard swish, then `c·x + d`. */
const LAYER = ['Conv', 'Mul', 'Add', 'Add', 'Clip', 'Mul', 'Div', 'Mul', 'Add'];

const node = (fields: MessageInitShape<typeof NodeProtoSchema>) => create(NodeProtoSchema, fields);
const floatsOf = ({ rawData }: TensorProto) => new Float32Array(new Uint8Array(rawData).buffer);
const bytesOf = (floats: Float32Array<ArrayBuffer>) => new Uint8Array(floats.buffer);

/** `factor·x + offset` as a convolution, which keeps the runtime in its fast memory layout. */
function scaling(
  graph: GraphProto,
  { from, to, channels }: { from: string; to: string; channels: bigint },
  [factor, offset]: [number, number],
): NodeProto {
  function constant(name: string, dims: bigint[], value: number) {
    const rawData = bytesOf(new Float32Array(Number(channels)).fill(value));
    graph.initializer.push(
      create(TensorProtoSchema, { name, dims, dataType: DataType.FLOAT, rawData }),
    );
    return name;
  }
  const weights = constant(`${to}.weights`, [channels, 1n, 1n, 1n], factor);
  return node({
    opType: 'Conv',
    input: [from, weights, constant(`${to}.bias`, [channels], offset)],
    output: [to],
    attribute: [{ name: 'group', type: AttributeType.INT, i: channels }],
  });
}

/** A 1 × 1 convolution has no padding, so it can itself apply the `factor·x + offset` before it. */
function absorb([weights, bias]: TensorProto[], [factor, offset]: [number, number]): boolean {
  if (!weights || !bias || weights.dims[2] !== 1n || weights.dims[3] !== 1n) return false;
  const [values, inputs] = [floatsOf(weights), Number(weights.dims[1])];
  const rowSum = (row: number) => sum([...values.subarray(row * inputs, (row + 1) * inputs)]);
  bias.rawData = bytesOf(floatsOf(bias).map((value, row) => value + offset * rowSum(row)));
  weights.rawData = bytesOf(values.map((weight) => weight * factor));
  return true;
}

function fuseLayer(
  graph: GraphProto,
  steps: NodeProto[],
  constants: Map<string, TensorProto>,
  later: NodeProto[],
) {
  const [weights, bias, a, b] = steps.slice(0, 3).flatMap(constantsOf);
  const [c, d] = steps.slice(-2).flatMap(constantsOf);
  const [convolution, result] = [steps[0], steps.at(-1)?.output[0]];
  if (!convolution || !result || !weights || !bias || !a || !b || !c || !d) return steps;

  function constantsOf({ input }: NodeProto) {
    return input.flatMap((name) => constants.get(name) ?? []);
  }
  const scalar = (tensor: TensorProto) => floatsOf(tensor)[0] ?? NaN;
  const [factor, offset] = [scalar(a), scalar(b)];
  weights.rawData = bytesOf(floatsOf(weights).map((weight) => weight * factor));
  bias.rawData = bytesOf(floatsOf(bias).map((value) => value * factor + offset));

  const [x = '', channels = 0n] = [convolution.output[0], weights.dims[0]];
  const [copy, gate, swish] = [`${x}.copy`, `${x}.gate`, `${x}.swish`];
  const last: [number, number] = [scalar(c), scalar(d)];
  const [next, ...otherReaders] = later.filter(({ input }) => input.includes(result));
  const isAbsorbed =
    next?.opType === 'Conv' && otherReaders.length === 0 && absorb(constantsOf(next), last);
  return [
    convolution,
    // The runtime merges a hard sigmoid only into a convolution that nothing else reads.
    scaling(graph, { from: x, to: copy, channels }, [1, 0]),
    node({
      opType: 'HardSigmoid',
      input: [copy],
      output: [gate],
      attribute: [
        { name: 'alpha', type: AttributeType.FLOAT, f: 1 / 6 },
        { name: 'beta', type: AttributeType.FLOAT, f: 1 / 2 },
      ],
    }),
    node({ opType: 'Mul', input: [x, gate], output: [isAbsorbed ? result : swish] }),
    ...(isAbsorbed ? [] : [scaling(graph, { from: swish, to: result, channels }, last)]),
  ];
}

/**
 * Makes a model compute the same in about three quarters of the time. As exported, each
 * layer goes over its values eight more times after the convolution, and here two or three.
 */
export function fuseLayers(graph: GraphProto): void {
  const constantNodes = graph.node.filter(({ opType }) => opType === 'Constant');
  const constants = new Map(
    constantNodes.flatMap(({ output: [name], attribute: [value] }) =>
      name && value?.t ? [[name, value.t] as const] : [],
    ),
  );
  const waiting = graph.node.filter(({ opType }) => opType !== 'Constant');
  graph.node = constantNodes;
  while (waiting.length > 0) {
    const isLayer = LAYER.every((opType, step) => waiting[step]?.opType === opType);
    const steps = waiting.splice(0, isLayer ? LAYER.length : 1);
    graph.node.push(...(isLayer ? fuseLayer(graph, steps, constants, waiting) : steps));
  }
}
