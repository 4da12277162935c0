// In a checkout the worker is TypeScript, and Node 20 applies no `--import` loader to a thread.
import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

register();

export default import(workerData).then((worker) => worker.default);
