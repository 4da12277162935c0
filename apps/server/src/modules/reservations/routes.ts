import { and, eq, gte, lte } from 'drizzle-orm';
import { z } from 'zod';
import { reservationsApi, type Reservation } from '@tandem/core/api/reservations';
import { clockTime, isoDate } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow, updateById } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { assertAdmin } from '../operators';
import { reservations } from './tables';
import { assignReservation, confirmReservation, editReservation, takeReservation } from './writes';

const soonestFirst = keyset<Reservation>({
  columns: [reservations.date, reservations.slot, reservations.id],
  positionOf: (reservation) => [reservation.date, reservation.slot, reservation.id],
  position: z.tuple([isoDate, clockTime, id]),
  ascending: true,
});

export function reservationRoutes(api: Api): void {
  api.serve(reservationsApi.list, async (call) => {
    const { operatorId, from, to, limit, cursor } = call.query;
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
          soonestFirst.after(cursor),
        ),
      )
      .orderBy(...soonestFirst.order)
      .limit(limit + 1);
    return soonestFirst.page(rows, limit);
  });

  api.serve(reservationsApi.create, (call) => takeReservation(call, call.body));

  api.serve(reservationsApi.get, async ({ db, params }) =>
    onlyRow(await db.select().from(reservations).where(eq(reservations.id, params.id))),
  );

  api.serve(reservationsApi.update, (call) => editReservation(call, call.params.id, call.body));

  api.serve(reservationsApi.confirm, (call) => confirmReservation(call, call.params.id));

  api.serve(reservationsApi.assign, (call) =>
    assignReservation(call, call.params.id, call.body.shiftId),
  );

  // Like a delete, this works for a read-only operator.
  api.serve(reservationsApi.cancel, ({ db, params }) =>
    updateById(db, reservations, params.id, { status: 'cancelled', shiftId: null }),
  );
}
