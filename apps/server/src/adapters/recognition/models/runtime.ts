import { availableParallelism } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** How many cores the reader works on at once. */
export const CORES = Math.min(3, availableParallelism());

export interface Grid {
  values: Float32Array;
  shape: readonly number[];
}

export type Model = (input: Grid) => Promise<Grid>;

export async function startModel(file: Uint8Array, threads = CORES) {
  const session = await InferenceSession.create(file, {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    // With it, this version of the runtime gives the deconvolver noise from its second run on.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  const [inputName = ''] = session.inputNames;
  const run: Model = async ({ values, shape }) => {
    const [output] = Object.values(await session.run({ [inputName]: new Tensor(values, shape) }));
    if (!(output?.data instanceof Float32Array)) throw new Error('A model gave no result');
    return { values: output.data, shape: output.dims };
  };
  return Object.assign(run, { release: () => session.release() });
}
