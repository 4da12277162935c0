import { randomUUID } from 'node:crypto';
import { accountApi } from '@tandem/core/api/account';
import { equipmentApi } from '@tandem/core/api/equipment';
import { flightsApi } from '@tandem/core/api/flights';
import { operatorsApi } from '@tandem/core/api/operators';
import { pushApi } from '@tandem/core/api/push';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { sitesApi } from '@tandem/core/api/sites';
import { statisticsApi } from '@tandem/core/api/statistics';
import { flightEntry } from '../samples';
import {
  admins,
  adminsUnseen,
  anyAccount,
  invitee,
  members,
  ownerQuietly,
  rule,
  withPlan,
} from './rights';
import type { Scene } from './scene';

const operator = ({ company }: Scene) => ({ params: { id: company.id } });
const ofOperator = ({ company }: Scene) => ({ query: { operatorId: company.id } });
const shift = ({ company }: Scene) => ({ params: { id: company.shift.id } });
const reservation = ({ company }: Scene) => ({ params: { id: company.reservation.id } });
const renamed = { body: { name: 'New' } };

const operatorRules = [
  rule(operatorsApi.list, anyAccount),
  rule(operatorsApi.create, withPlan(anyAccount), () => ({
    body: { id: randomUUID(), name: 'New', timezone: 'UTC' },
  })),
  rule(operatorsApi.update, withPlan(admins), (scene) => ({ ...operator(scene), ...renamed })),
  rule(operatorsApi.close, admins, operator),
  rule(accountApi.exportOperator, admins, operator),
  rule(operatorsApi.members, members, operator),
  rule(operatorsApi.invite, withPlan(admins), (scene) => ({
    ...operator(scene),
    body: { email: 'new@example.com', role: 'admin' as const },
  })),
  rule(operatorsApi.changeRole, admins, ({ company }) => ({
    params: company.pilotMembership,
    body: { role: 'admin' as const },
  })),
  rule(operatorsApi.removeMember, admins, ({ company }) => ({ params: company.pilotMembership })),
  rule(operatorsApi.invitations, anyAccount),
  rule(
    operatorsApi.accept,
    { ...invitee, becomes: 'admin', pilot: 'ignored', admin: 'ignored' },
    operator,
  ),
  rule(operatorsApi.decline, invitee, operator),
  rule(operatorsApi.leave, { ...members, admin: 409 }, operator),
];

const shiftRules = [
  rule(shiftsApi.list, anyAccount, () => ({ query: {} })),
  rule(shiftsApi.list, members, ofOperator, "an operator's"),
  rule(shiftsApi.next, anyAccount),
  rule(shiftsApi.version, anyAccount),
  rule(shiftsApi.get, members, shift),
  rule(shiftsApi.create, withPlan(admins), ({ company }) => ({ body: company.shiftEntry() })),
  rule(shiftsApi.update, withPlan(admins), (scene) => ({ ...shift(scene), body: { note: 'New' } })),
  rule(shiftsApi.cancel, admins, shift),
  rule(shiftsApi.claim, withPlan(members), shift),
  rule(shiftsApi.release, { ...members, admin: 'ignored' }, shift),
  rule(shiftsApi.roster, members, (scene) => ({
    ...operator(scene),
    query: { from: scene.company.shift.date, to: scene.company.shift.date },
  })),
  rule(pushApi.waiting, anyAccount),
  rule(pushApi.dismiss, ownerQuietly, ({ company }) => ({ params: company.message })),
];

const reservationRules = [
  rule(reservationsApi.list, admins, ofOperator),
  rule(reservationsApi.create, withPlan(admins), ({ company }) => ({
    body: company.reservationEntry(),
  })),
  rule(reservationsApi.get, adminsUnseen, reservation),
  rule(reservationsApi.update, withPlan(adminsUnseen), (scene) => ({
    ...reservation(scene),
    ...renamed,
  })),
  rule(reservationsApi.confirm, withPlan(adminsUnseen), reservation),
  rule(reservationsApi.assign, withPlan(adminsUnseen), (scene) => ({
    ...reservation(scene),
    body: { shiftId: scene.company.shift.id },
  })),
  rule(reservationsApi.unassign, withPlan(adminsUnseen), reservation),
  rule(reservationsApi.cancel, adminsUnseen, reservation),
];

const OPERATORS = "an operator's";
const site = ({ company }: Scene) => ({ params: company.site });
const newSite = ({ company }: Scene) => ({
  body: { id: randomUUID(), name: 'New', operatorId: company.id },
});
const wing = ({ company }: Scene) => ({ params: company.wing, body: { make: 'New' } });
const newWing = ({ company }: Scene) => ({
  body: { ...company.wing, id: randomUUID(), ownedByOperator: true },
});
const newFlight = ({ company }: Scene) => ({
  body: flightEntry(company.site.id, { operatorId: company.id, startAt: '2020-07-15T10:00:00Z' }),
});

const sharedRules = [
  rule(sitesApi.create, withPlan(admins), newSite, OPERATORS),
  rule(sitesApi.update, withPlan(admins), (scene) => ({ ...site(scene), ...renamed }), OPERATORS),
  rule(sitesApi.remove, adminsUnseen, site, OPERATORS),
  rule(equipmentApi.create, withPlan(admins), newWing, OPERATORS),
  rule(equipmentApi.update, withPlan(admins), wing, OPERATORS),
  rule(equipmentApi.retire, admins, ({ company }) => ({ params: company.wing }), OPERATORS),
  rule(equipmentApi.usage, members, ({ company }) => ({ params: company.wing }), OPERATORS),
  rule(statisticsApi.get, admins, ofOperator, OPERATORS),
  // A flight flown before the removal may still be in a former member's queue.
  rule(flightsApi.create, withPlan({ ...members, removed: 'allowed' }), newFlight, OPERATORS),
];

export const COMPANY_RULES = [...operatorRules, ...shiftRules, ...reservationRules, ...sharedRules];
