import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Reservation, reservationsApi } from '@tandem/core/api/reservations';
import { clockTime, isoDate } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { UNSETTLED_STATUSES } from '@tandem/core/reservations';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import type { Call } from '../../call';
import { assertAdmin } from '../operators';
import { reservations } from '../shifts';

const soonestFirst = keyset<Reservation>({
  columns: [reservations.date, reservations.slot, reservations.id],
  positionOf: (reservation) => [reservation.date, reservation.slot, reservation.id],
  position: z.tuple([isoDate, clockTime, id]),
  ascending: true,
});

export async function listReservations(
  call: Call,
  query: z.output<typeof reservationsApi.list.query>,
) {
  const { operatorId, from, to, unsettled, limit, cursor } = query;
  assertAdmin(call, operatorId);
  await readInIndexOrder(call.db);
  const rows = await call.db
    .select()
    .from(reservations)
    .where(
      and(
        eq(reservations.operatorId, operatorId),
        from ? gte(reservations.date, from) : undefined,
        to ? lte(reservations.date, to) : undefined,
        unsettled ? inArray(reservations.status, UNSETTLED_STATUSES) : undefined,
        soonestFirst.after(cursor),
      ),
    )
    .orderBy(...soonestFirst.order)
    .limit(limit + 1);
  return soonestFirst.page(rows, limit);
}
