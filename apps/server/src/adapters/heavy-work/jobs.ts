import { isApiError, type ApiError } from '@tandem/core/api/errors';

export interface JobRequest {
  feature: string;
  name: string;
  input: unknown;
}

/** An error loses its class between threads, so a refusal travels as a value. */
export type JobOutcome =
  { result: unknown } | { refusal: Pick<ApiError, 'code' | 'message' | 'fields'> };

type Jobs = Partial<Record<string, (input: unknown) => unknown>>;

/** The worker's side of a job. */
export function answerJobs(jobsOf: (feature: string) => Promise<Jobs>) {
  return async ({ feature, name, input }: JobRequest): Promise<JobOutcome> => {
    const job = (await jobsOf(feature))[name];
    if (!job) throw new Error(`${feature} has no job ${name}`);
    try {
      return { result: await job(input) };
    } catch (error) {
      if (!isApiError(error)) throw error;
      return { refusal: { code: error.code, message: error.message, fields: error.fields } };
    }
  };
}
