import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { expect, it } from 'vitest';
import { fuseLayers } from './fuse-layers';
import { edited } from './model-edits';
import { readAsset } from './models';
import { startModel } from './runtime';

const operationsOf = (file) =>
  fromBinary(ModelProtoSchema, file).graph.node.map((one) => one.opType);

it.each([
  ['ch_PP-OCRv4_rec_infer.onnx', 48],
  ['ch_PP-OCRv4_det_infer.onnx', 96],
])('fuses every layer of %s, which then gives the same result', async (name, height) => {
  const shape = [1, 3, height, 160];
  // Dark strokes in a band, which both models take for writing.
  const values = Float32Array.from({ length: 3 * height * 160 }, (_, at) => {
    const [x, y] = [at % 160, Math.floor(at / 160) % height];
    return y > 12 && y < 36 && Math.sin(x / 2 + Math.sin(x / 9) * (y / 8)) > 0.5 ? -1 : 1;
  });
  const resultOf = async (file) => (await (await startModel(file))({ values, shape })).values;
  const original = await readAsset(name);

  const fused = edited(original, fuseLayers);

  expect(operationsOf(original)).toContain('Clip');
  expect(operationsOf(fused)).not.toContain('Clip');
  const [before, after] = [await resultOf(original), await resultOf(fused)];
  expect(before.some((chance) => chance > 0.1 && chance < 0.9)).toBe(true);
  expect(before.every((chance, at) => Math.abs(chance - after[at]) < 1e-3)).toBe(true);
});
