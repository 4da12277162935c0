import { ApiError } from '@tandem/core/api/errors';
import { operatorsApi } from '@tandem/core/api/operators';
import { updateById, wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { assertMayRunOperator } from './access';
import { closeOperator, createOperator } from './company';
import { acceptInvitation, declineInvitation, invite } from './invitations';
import { changeRole, leaveOperator, removeMember } from './members';
import { findOperator, listInvitations, listMembers, listOperators } from './queries';
import { operators } from './tables';

export function operatorRoutes(api: Api, { mailer }: Services): void {
  api.serve(operatorsApi.list, async (call) => wholeList(await listOperators(call)));

  api.serve(operatorsApi.create, async (call) => {
    await createOperator(call, call.body);
    return findOperator(call, call.body.id);
  });

  api.serve(operatorsApi.update, async (call) => {
    const { db, params, body } = call;
    await assertMayRunOperator(call, params.id);
    await updateById(db, operators, params.id, body);
    return findOperator(call, params.id);
  });

  api.serve(operatorsApi.close, (call) => closeOperator(call, call.params.id));

  api.serve(operatorsApi.members, async (call) =>
    wholeList(await listMembers(call, call.params.id)),
  );

  api.serveSlow(operatorsApi.invite, async ({ params, body, transact }) => {
    const { member, mail } = await transact((call) =>
      invite(call, params.id, body, api.publicUrl()),
    );
    await mailer.send(mail).catch((cause: unknown) => {
      const message = 'The invitation is saved, but its e-mail could not be sent. Try again';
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
