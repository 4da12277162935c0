import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { operatorsApi, type Role } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { addDays, HOME_TIMEZONE, localDate } from '@tandem/core/dates';
import { addSite, seedOperator } from './samples';
import type { Pilot, StandIn } from './stand-in';

type ShiftEntry = z.input<typeof shiftsApi.create.body>;
type ReservationEntry = z.input<typeof reservationsApi.create.body>;

export const daysAhead = (server: StandIn, days: number) =>
  addDays(localDate(server.clock.now(), HOME_TIMEZONE), days);

/** An operator with one admin, pilots of these names and a site. Entries are for tomorrow. */
export async function seedCompany(server: StandIn, pilotNames: string[] = []) {
  const admin = await server.signIn({ name: 'Maja Zupan' });
  const pilots = await Promise.all(pilotNames.map((name) => server.signIn({ name })));
  const id = await seedOperator(server, { admins: [admin], pilots });
  const site = await addSite(admin, { operatorId: id });
  const common = () => ({ id: randomUUID(), operatorId: id, date: daysAhead(server, 1) });

  const shiftEntry = (fields: Partial<ShiftEntry> = {}): ShiftEntry => ({
    ...common(),
    siteId: site.id,
    startTime: '09:00',
    endTime: '13:00',
    places: 1,
    ...fields,
  });
  const reservationEntry = (fields: Partial<ReservationEntry> = {}): ReservationEntry => ({
    ...common(),
    name: 'Müller family',
    phone: '+49 170 1234567',
    slot: '10:00',
    groupSize: 3,
    source: 'hotel',
    ...fields,
  });

  return {
    id,
    admin,
    pilots,
    site,
    shiftEntry,
    reservationEntry,
    addShift: (fields?: Partial<ShiftEntry>) =>
      admin.call(shiftsApi.create, { body: shiftEntry(fields) }),
    addReservation: (fields?: Partial<ReservationEntry>) =>
      admin.call(reservationsApi.create, { body: reservationEntry(fields) }),
    invite: (email: string, role: Role = 'pilot') =>
      admin.call(operatorsApi.invite, { params: { id }, body: { email, role } }),
  };
}

export function claim(pilot: Pilot, { id }: { id: string }) {
  return pilot.call(shiftsApi.claim, { params: { id } });
}

/** The `params` that name a member, as `admin` finds them. */
export async function memberParams(admin: Pilot, id: string, { email }: Pick<Pilot, 'email'>) {
  const { items } = await admin.call(operatorsApi.members, { params: { id } });
  const member = items.find((each) => each.email === email);
  if (!member) throw new Error('That pilot is not in the list of members');
  return { id, memberId: member.id };
}

export async function removeMember(admin: Pilot, id: string, member: Pick<Pilot, 'email'>) {
  await admin.call(operatorsApi.removeMember, { params: await memberParams(admin, id, member) });
}
