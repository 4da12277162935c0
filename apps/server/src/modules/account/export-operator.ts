import { and, eq } from 'drizzle-orm';
import { equipmentItem } from '@tandem/core/api/equipment';
import { operatorsApi } from '@tandem/core/api/operators';
import { reservationsApi } from '@tandem/core/api/reservations';
import { shiftsApi } from '@tandem/core/api/shifts';
import { site } from '@tandem/core/api/sites';
import { inOneCell } from '../../adapters/database/one-cell';
import { readInIndexOrder } from '../../adapters/database/paging';
import type { ZipEntry } from '../../adapters/zip';
import type { Call } from '../../call';
import { listEquipment } from '../equipment';
import { flights, logOrder } from '../flights';
import { assertAdmin, findOperator, memberNames } from '../operators';
import { listReservations } from '../reservations';
import { listShifts } from '../shifts';
import { listSites } from '../sites';
import { listMembers } from '../teams';
import {
  everyPage,
  invoiceEntries,
  json,
  longJson,
  recipientsOf,
  type Exporting,
} from './export-parts';

/** Without a first day, the list holds only coming shifts. */
const EVER = '1900-01-01';

async function smallLists(call: Call, operatorId: string): Promise<ZipEntry[]> {
  assertAdmin(call, operatorId);
  const isIts = (row: { operatorId: string | null }) => row.operatorId === operatorId;
  const members = { items: await listMembers(call, operatorId), nextCursor: null };
  const pilots = [...(await memberNames(call, operatorId))].map(([id, name]) => ({ id, name }));
  return [
    json('operator', operatorsApi.update.reply.parse(await findOperator(call, operatorId))),
    json('members', operatorsApi.members.reply.parse(members).items),
    json('pilots', pilots),
    await recipientsOf(call, operatorId),
    json('sites', site.array().parse((await listSites(call)).filter(isIts))),
    json('equipment', equipmentItem.array().parse((await listEquipment(call)).filter(isIts))),
  ];
}

/** What an admin sees in the app: a pilot's notes and the passenger's phone stay the pilot's. */
async function listFlown(call: Call, operatorId: string, page: { limit: number; cursor?: string }) {
  assertAdmin(call, operatorId);
  await readInIndexOrder(call.db);
  const { id, pilotId, siteId, wingId, kind, startAt, timezone, localDate, durationMin } = flights;
  const { passengerName, passengerSource, price, paymentMethod, operatorInvoiceLineId } = flights;
  const rows = await call.db
    .select({
      flight: inOneCell({
        ...{ id, pilotId, siteId, wingId, kind, startAt, timezone, localDate, durationMin },
        ...{ passengerName, passengerSource, price, paymentMethod, operatorInvoiceLineId },
      }),
    })
    .from(flights)
    .where(and(eq(flights.operatorId, operatorId), logOrder.after(page.cursor)))
    .orderBy(...logOrder.order)
    .limit(page.limit + 1);
  return logOrder.page(
    rows.map(({ flight }) => flight),
    page.limit,
  );
}

/** All that an operator's admins can see of it. */
export async function* operatorFiles(
  exporting: Exporting,
  operatorId: string,
): AsyncGenerator<ZipEntry> {
  const { transact } = exporting;
  yield* await transact((call) => smallLists(call, operatorId));

  const shifts = everyPage(transact, async (call, page) =>
    shiftsApi.list.reply.parse(await listShifts(call, { operatorId, from: EVER, ...page })),
  );
  const reservations = everyPage(transact, async (call, page) =>
    reservationsApi.list.reply.parse(await listReservations(call, { operatorId, ...page })),
  );
  const flown = everyPage(transact, (call, page) => listFlown(call, operatorId, page));
  yield longJson('shifts', shifts);
  yield longJson('reservations', reservations);
  yield longJson('flights', flown);

  yield* invoiceEntries(exporting, { operatorId });
  yield* invoiceEntries(exporting, { operatorId, received: true });
}
