import { isApiError, needsPlan } from '@tandem/core/api/errors';
import { create } from 'zustand';
import { describeFailure } from './failure';

interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says what just happened. Give `undo` when it can be taken back. */
export function showToast(message: string, options?: Omit<Toast, 'message'>) {
  useToast.setState({ toast: { message, ...options } });
}

export function showFailure(error: unknown) {
  // These two open a screen that explains them.
  if (isApiError(error, 'signedOut') || needsPlan(error)) return;
  useToast.setState({ toast: { message: describeFailure(error), failed: true } });
}

export function hideToast() {
  useToast.setState({ toast: null });
}
