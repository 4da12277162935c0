import { eq } from 'drizzle-orm';
import { closingMessage } from '@tandem/core/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { eraseFleet } from '../equipment';
import { eraseDraftsOf } from '../invoices';
import { memberships, operators } from '../operators';
import { closeShiftsOf } from '../shifts';
import { endMemberships } from './members';
import { invitationMails } from './tables';
import { changeTeamAsAdmin } from './team';

/** Each issued invoice has its own copy of these. */
const NO_DETAILS = { address: null, iban: null, vatId: null, taxNumber: null, invoiceFooter: '' };

/** The operator's row stays, archived and as a name alone, since flights and invoices refer to it. */
export async function closeOperator(call: Call, operatorId: string): Promise<void> {
  const { db } = call;
  const { members, operatorName } = await changeTeamAsAdmin(call, operatorId, async (team) => {
    // Waits for claims under way, and holds back new ones.
    await db.select().from(memberships).where(eq(memberships.operatorId, operatorId)).for('update');
    return team;
  });
  await updateById(db, operators, operatorId, { ...NO_DETAILS, archived: true });
  await withSystemRights(db, async () => {
    await endMemberships(call, operatorId, members, closingMessage(operatorName));
    await closeShiftsOf(call, operatorId);
    await eraseDraftsOf(db, operatorId);
    await eraseFleet(db, operatorId);
    await db.delete(invitationMails).where(eq(invitationMails.operatorId, operatorId));
  });
}
