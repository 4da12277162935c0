import { invalidField } from '@tandem/core/api/errors';
import { answerJobs } from '../adapters/heavy-work/jobs';

/** A worker whose jobs go wrong in each way that a real one could. */
export default answerJobs(async () => ({
  echo: (input) => input,
  refuse() {
    throw invalidField('file', 'Row 3 has no date');
  },
  spin() {
    for (;;);
  },
  hoard() {
    for (const kept = []; ;) kept.push(Array.from({ length: 100_000 }, Math.random));
  },
}));
