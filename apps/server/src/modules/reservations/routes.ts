import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import { reservationsApi, type Reservation } from '@tandem/core/api/reservations';
import { clockTime, isoDate } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { UNSETTLED_STATUSES } from '@tandem/core/reservations';
import { keyset, readInIndexOrder } from '../../adapters/database/paging';
import { onlyRow } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { assertAdmin } from '../operators';
import { reservations } from '../shifts';
import {
  assignReservation,
  cancelReservation,
  confirmReservation,
  unassignReservation,
} from './steps';
import { editReservation, takeReservation } from './writes';

const soonestFirst = keyset<Reservation>({
  columns: [reservations.date, reservations.slot, reservations.id],
  positionOf: (reservation) => [reservation.date, reservation.slot, reservation.id],
  position: z.tuple([isoDate, clockTime, id]),
  ascending: true,
});

export function reservationRoutes(api: Api): void {
  api.serve(reservationsApi.list, async (call) => {
    const { operatorId, from, to, unsettled, limit, cursor } = call.query;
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
  });

  api.serve(reservationsApi.create, (call) => takeReservation(call, call.body));

  api.serve(reservationsApi.get, async ({ db, params }) =>
    onlyRow(await db.select().from(reservations).where(eq(reservations.id, params.id))),
  );

  api.serve(reservationsApi.update, (call) => editReservation(call, call.params.id, call.body));

  api.serve(reservationsApi.confirm, confirmReservation);

  api.serve(reservationsApi.assign, (call) => assignReservation(call, call.body.shiftId));

  api.serve(reservationsApi.unassign, unassignReservation);

  api.serve(reservationsApi.cancel, cancelReservation);
}
