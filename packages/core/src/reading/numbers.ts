export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return values.length === 0 ? 0 : sum(values) / values.length;
}

/** The value below which `share` of the values lie; 0 for no values. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.max(0, Math.ceil(share * sorted.length) - 1)] ?? 0;
}

export const median = (values: readonly number[]) => quantile(values, 0.5);

export function clamp(value: number, least: number, most: number): number {
  // Runs for every pixel, where Math.min and Math.max take several times as long.
  return value < least ? least : value > most ? most : value;
}

/** The first item with the lowest cost. */
export function minBy<T>(items: readonly T[], cost: (item: T) => number): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const itemCost = cost(item);
    if (itemCost < lowest) [best, lowest] = [item, itemCost];
  }
  return best;
}
