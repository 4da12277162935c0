import { answerJobs } from './adapters/heavy-work/jobs';

/** What a worker thread runs. A feature's `jobs.ts` is loaded when the first of its jobs comes. */
export default answerJobs((feature) => import(`./modules/${feature}/jobs.ts`));
