import { create } from 'zustand';
import { describeFailure } from './failure';

interface Toast {
  message: string;
  failed?: boolean;
  undo?: () => unknown;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says what just happened. Give `undo` when it can be taken back. */
export function showToast(message: string, options?: Pick<Toast, 'undo'>) {
  useToast.setState({ toast: { message, ...options } });
}

export function showFailure(error: unknown) {
  const message = describeFailure(error);
  if (message) useToast.setState({ toast: { message, failed: true } });
}

export function hideToast() {
  useToast.setState({ toast: null });
}
