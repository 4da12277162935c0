import { format } from 'node:util';

const faults = new Set();

export const reportFault = (fault) => void faults.add(fault);

/** Hands over what has been found, and forgets it. A test fails on any that it leaves. */
export function takeFaults() {
  const found = [...faults];
  faults.clear();
  return found;
}

export function watchConsole() {
  for (const level of ['error', 'warn']) {
    console[level] = (...parts) => reportFault(`console.${level}: ${format(...parts)}`);
  }
  // nativewind only logs that it has remounted a view, which loses the view's state.
  const { log } = console;
  console.log = (...parts) =>
    /^CssInterop/.test(parts[0]) ? reportFault(parts[0].slice(0, 600)) : log(...parts);
}
