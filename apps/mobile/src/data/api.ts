import type { Client } from '@tandem/core/api/client';
import type { Endpoint } from '@tandem/core/api/endpoint';
import { isApiError, needsPlan } from '@tandem/core/api/errors';
import type { LocalImage } from '@/adapters/network/http';
import { queryClient } from './cache';
import { callInBackground } from './client';
import { openPaywall } from './plan';

const REFRESH_WAIT_MS = 1500;

/** Calls the API for the user: a 402 opens the paywall, and a 401 leads to Sign-in. */
export const call: Client<LocalImage> = async (endpoint, ...input) => {
  try {
    return await callInBackground(endpoint, ...input);
  } catch (error) {
    if (needsPlan(error)) openPaywall();
    throw error;
  }
};

/** Fetches again what screens show from these endpoints, or from all when none is named. */
export function refresh(...endpoints: Endpoint[]) {
  const paths: unknown[] = endpoints.map(({ path }) => path);
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => paths.length === 0 || paths.includes(queryKey[0]),
  });
}

/** A write, after which every open screen shows the new state, or the conflict that refused it. */
export const send: Client<LocalImage> = async (endpoint, ...input) => {
  try {
    const result = await call(endpoint, ...input);
    const refreshed = refresh();
    // After a delete the caller leaves at once, before its own screen can find nothing.
    if (endpoint.method !== 'DELETE') await atMost(REFRESH_WAIT_MS, refreshed);
    return result;
  } catch (error) {
    if (isApiError(error) && [404, 409].includes(error.status)) void refresh();
    throw error;
  }
};

function atMost(milliseconds: number, work: Promise<void>) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, milliseconds);
    void work.finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
