import { ApiError } from '@tandem/core/api/errors';
import { operatorsApi } from '@tandem/core/api/operators';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { findOperator } from '../operators';
import { closeOperator } from './closing';
import { acceptInvitation, declineInvitation, invite, uncountMail } from './invitations';
import { changeRole, leaveOperator, removeMember } from './members';
import { listInvitations, listMembers } from './queries';

/** Who belongs to an operator. Ending that reaches into its shifts, fleet and invoices. */
export function teamRoutes(api: Api, { mailer }: Services): void {
  api.serve(operatorsApi.close, (call) => closeOperator(call, call.params.id));

  api.serve(operatorsApi.members, async (call) =>
    wholeList(await listMembers(call, call.params.id)),
  );

  api.serveSlow(operatorsApi.invite, async ({ params, body, transact }) => {
    const { member, mail } = await transact((call) =>
      invite(call, params.id, body, api.publicUrl()),
    );
    await mailer.send(mail).catch(async (cause: unknown) => {
      await transact((call) => uncountMail(call, params.id, body.email));
      const message = 'The invitation is saved, but its e-mail could not be sent';
      throw Object.assign(new ApiError('mailFailed', { message }), { cause });
    });
    return member;
  });

  api.serve(operatorsApi.changeRole, (call) => changeRole(call, call.params, call.body.role));

  api.serve(operatorsApi.removeMember, (call) => removeMember(call, call.params));

  api.serve(operatorsApi.invitations, async (call) => wholeList(await listInvitations(call)));

  api.serve(operatorsApi.accept, async (call) => {
    await acceptInvitation(call, call.params.id);
    return findOperator(call, call.params.id);
  });

  api.serve(operatorsApi.decline, (call) => declineInvitation(call, call.params.id));

  api.serve(operatorsApi.leave, (call) => leaveOperator(call, call.params.id));
}
