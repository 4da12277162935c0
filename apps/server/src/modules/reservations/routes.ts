import { eq } from 'drizzle-orm';
import { reservationsApi } from '@tandem/core/api/reservations';
import { onlyRow } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { reservations } from '../shifts';
import { listReservations } from './queries';
import {
  assignReservation,
  cancelReservation,
  confirmReservation,
  unassignReservation,
} from './steps';
import { editReservation, takeReservation } from './writes';

export function reservationRoutes(api: Api): void {
  api.serve(reservationsApi.list, (call) => listReservations(call, call.query));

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
