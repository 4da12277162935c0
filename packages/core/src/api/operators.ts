import { z } from 'zod';
import { timezone } from '../dates';
import { email, id, requiredText } from '../fields';
import { byId, endpoint, pageOf } from './endpoint';
import { issuerDetails, issuerFields } from './profile';

export const ROLES = ['pilot', 'admin'] as const;
export type Role = (typeof ROLES)[number];

const role = z.enum(ROLES, 'Choose a role');

export const operatorFields = z.object({
  name: requiredText(200, "Enter the operator's name"),
  timezone,
  ...issuerFields.shape,
});

export const newOperator = operatorFields.extend({ id });

const operator = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  /** The caller's. */
  role,
  /** While one of its admins is on trial or on a plan. Otherwise its tools are read-only. */
  subscribed: z.boolean(),
  /** For admins only. */
  issuerDetails: issuerDetails.nullable(),
});
export type Operator = z.output<typeof operator>;

export const newMember = z.object({ email, role });
export type NewMember = z.output<typeof newMember>;

const member = z.object({
  id: z.string(),
  /** The account and its name stay unknown until the invitation is accepted. */
  pilotId: z.string().nullable(),
  name: z.string().nullable(),
  /** For admins only. */
  email: z.string().nullable(),
  role,
  status: z.enum(['invited', 'active']),
});
export type Member = z.output<typeof member>;

const invitation = z.object({ operatorId: z.string(), operatorName: z.string(), role });
export type Invitation = z.output<typeof invitation>;

const byMemberId = byId.extend({ memberId: id });

export const operatorsApi = {
  list: endpoint({
    method: 'GET',
    path: '/operators',
    summary: 'The operators of which the caller is a member',
    access: 'signedIn',
    reply: pageOf(operator),
  }),
  create: endpoint({
    method: 'POST',
    path: '/operators',
    summary: 'Create an operator, with the caller as its admin. Sent again, it is an edit',
    access: 'entry',
    body: newOperator,
    reply: operator,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/operators/:id',
    summary: "Change the given fields of an operator's details. For admins",
    access: 'signedIn',
    params: byId,
    body: operatorFields.partial(),
    reply: operator,
  }),
  close: endpoint({
    method: 'DELETE',
    path: '/operators/:id',
    summary: 'Close an operator for good: ends its memberships and coming shifts. For admins',
    access: 'signedIn',
    params: byId,
  }),
  members: endpoint({
    method: 'GET',
    path: '/operators/:id/members',
    summary: "An operator's members. Admins also see addresses and open invitations",
    access: 'signedIn',
    params: byId,
    reply: pageOf(member),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/operators/:id/members',
    summary: 'Invite a pilot by e-mail. For admins',
    access: 'signedIn',
    params: byId,
    body: newMember,
    reply: member,
  }),
  changeRole: endpoint({
    method: 'PATCH',
    path: '/operators/:id/members/:memberId',
    summary: "Change a member's role. For admins, of whom one always remains",
    access: 'signedIn',
    params: byMemberId,
    body: z.object({ role }),
  }),
  removeMember: endpoint({
    method: 'DELETE',
    path: '/operators/:id/members/:memberId',
    summary: 'Remove a member or withdraw an invitation. For admins',
    access: 'signedIn',
    params: byMemberId,
  }),
  invitations: endpoint({
    method: 'GET',
    path: '/invitations',
    summary: "Open invitations to the caller's address",
    access: 'signedIn',
    reply: pageOf(invitation),
  }),
  accept: endpoint({
    method: 'POST',
    path: '/operators/:id/accept',
    summary: 'Accept an invitation. Sent again, it succeeds again',
    access: 'signedIn',
    params: byId,
    reply: operator,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/operators/:id/decline',
    summary: 'Decline an invitation',
    access: 'signedIn',
    params: byId,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/operators/:id/leave',
    summary: 'Leave an operator, giving up places on its coming shifts',
    access: 'signedIn',
    params: byId,
  }),
};
