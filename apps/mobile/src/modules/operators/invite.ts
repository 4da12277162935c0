import { isApiError } from '@tandem/core/api/errors';
import { type NewMember, operatorsApi } from '@tandem/core/api/operators';
import { send } from '@/data/api';
import { showToast } from '@/theme/feedback/toast';

/** An invitation whose mail is refused stands all the same, so that is news and no failure. */
export async function invite(operatorId: string, body: NewMember) {
  try {
    await send(operatorsApi.invite, { params: { id: operatorId }, body });
    showToast(`Invited ${body.email}`);
  } catch (error) {
    if (!isApiError(error, 'mailFailed')) throw error;
    showToast(`${error.message}. Open it under Members to send it again`, { failed: true });
  }
}
