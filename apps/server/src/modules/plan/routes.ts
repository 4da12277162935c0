import { ApiError } from '@tandem/core/api/errors';
import { planApi } from '@tandem/core/api/plan';
import { createReceiptCheck } from '../../adapters/receipts';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { profileReply } from '../profile';
import { redeem } from './writes';

export function planRoutes(api: Api, { settings }: Services): void {
  const receipts = createReceiptCheck(settings);

  api.serve(planApi.store, async () => ({ store: receipts?.store ?? ('none' as const) }));

  api.serveSlow(planApi.redeem, async ({ body, transact, now }) => {
    if (!receipts) throw new ApiError('noStore');
    const purchase = await receipts.purchaseOf(body.receipt);
    if (!purchase) throw new ApiError('receiptRefused');
    return profileReply(await transact((call) => redeem(call, purchase)), now);
  });
}
