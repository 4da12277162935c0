import type { Client } from '@tandem/core/api/client';
import { isApiError, needsPlan } from '@tandem/core/api/errors';
import type { LocalImage } from '@/adapters/network/http';
import { callInBackground } from './client';
import { refreshAfter } from './freshness';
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

/** A write, after which every open screen shows the new state, or the conflict that refused it. */
export const send: Client<LocalImage> = async (endpoint, ...input) => {
  try {
    const result = await call(endpoint, ...input);
    const refreshed = refreshAfter([endpoint]);
    // After a delete the caller leaves at once, before its own screen can find nothing.
    if (endpoint.method !== 'DELETE') await atMost(REFRESH_WAIT_MS, refreshed);
    return result;
  } catch (error) {
    // A refusal may mean that the screen was stale, and a call that failed may still have counted.
    if (!isApiError(error, 'invalidInput')) void refreshAfter([endpoint]);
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
