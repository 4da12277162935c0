import { readTestReceipt, type Purchase } from '@tandem/core/plan';
import type { Settings } from '../settings';

/** What the server needs of an app store. */
export interface ReceiptCheck {
  store: 'test';
  /** Undefined for a receipt that the store does not vouch for. */
  purchaseOf(receipt: string): Promise<Purchase | undefined>;
}

/** Anyone can write a test receipt, so they count only where the settings say so. */
export function createReceiptCheck({ TEST_BILLING }: Settings): ReceiptCheck | undefined {
  if (!TEST_BILLING) return undefined;
  return { store: 'test', purchaseOf: async (receipt) => readTestReceipt(receipt) };
}
