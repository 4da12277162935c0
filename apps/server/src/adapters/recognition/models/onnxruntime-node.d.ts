// Version 1.17.0 ships no types. These are the parts that we use.
declare module 'onnxruntime-node' {
  export class Tensor {
    constructor(data: Float32Array, dims: readonly number[]);
    readonly data: unknown;
    readonly dims: readonly number[];
  }

  interface SessionOptions {
    intraOpNumThreads: number;
    interOpNumThreads: number;
    enableMemPattern: boolean;
    logSeverityLevel: 0 | 1 | 2 | 3 | 4;
  }

  interface Session {
    readonly inputNames: readonly string[];
    run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
    release(): Promise<void>;
  }

  export const InferenceSession: {
    create(model: Uint8Array, options: SessionOptions): Promise<Session>;
  };
}
