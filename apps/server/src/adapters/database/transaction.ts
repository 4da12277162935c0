import { ApiError } from '@tandem/core/api/errors';

export const unavailable = (cause: unknown) =>
  Object.assign(new ApiError('unavailable'), { cause });

interface Steps {
  begin: () => Promise<unknown>;
  /** Gives what the database did: asked to commit after a failed query, it rolls back. */
  commit: () => Promise<{ command?: string }>;
  rollBack: () => Promise<unknown>;
}

/** A connection that cannot begin or roll back is lost, and that is then what went wrong. */
export async function inTransaction<Result>(steps: Steps, work: () => Promise<Result>) {
  await steps.begin().catch((cause: unknown) => Promise.reject(unavailable(cause)));
  try {
    const result = await work();
    const { command } = await steps.commit();
    if (command !== 'COMMIT') throw new Error('A query failed, and its error was ignored');
    return result;
  } catch (error) {
    await steps.rollBack().catch((cause: unknown) => Promise.reject(unavailable(cause)));
    throw error;
  }
}
