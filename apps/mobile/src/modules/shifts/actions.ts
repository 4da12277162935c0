import { isApiError } from '@tandem/core/api/errors';
import { type Shift, shiftsApi } from '@tandem/core/api/shifts';
import { countOf } from '@tandem/core/fields';
import { send } from '@/data/api';
import { withPlan } from '@/data/plan';
import { confirm } from '@/theme/feedback/confirm';
import { showToast } from '@/theme/feedback/toast';

export const claim = withPlan(async ({ id }: Shift) => {
  const params = { id };
  try {
    await send(shiftsApi.claim, { params, body: { unlessClash: true } });
  } catch (error) {
    if (!isApiError(error, 'shiftClash')) throw error;
    const agreed = await confirm({
      title: 'Claim two shifts at once?',
      message: error.message,
      action: 'Claim anyway',
    });
    if (agreed) await send(shiftsApi.claim, { params });
  }
});

export async function release(shift: Shift) {
  await send(shiftsApi.release, { params: { id: shift.id } });
  showToast('Place released', { undo: () => claim(shift) });
}

export async function cancel({ id, claims }: Shift) {
  const told =
    claims.length > 0 ? `${countOf(claims.length, 'pilot')} will be told, and its` : 'Its';
  const agreed = await confirm({
    title: 'Cancel this shift?',
    message: `${told} reservations go back to confirmed. This cannot be undone.`,
    action: 'Cancel shift',
    cancel: 'Keep shift',
    destructive: true,
  });
  if (agreed) await send(shiftsApi.cancel, { params: { id } });
}
