import { ApiError } from '@tandem/core/api/errors';
import { flightsApi } from '@tandem/core/api/flights';
import { bulkApi } from '@tandem/core/api/flights-bulk';
import { localDate } from '@tandem/core/dates';
import { withEstimatedWeather } from '@tandem/core/flights';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { changeMany, undoChange } from './bulk';
import { previewChange } from './bulk-preview';
import { streamLogbookCsv } from './csv';
import { findFlight, flightTotals, listFlights } from './queries';
import { streamStatement } from './statement';
import { deleteFlight, editFlight, logFlights, reviseFlight } from './writes';

export function flightRoutes(api: Api): void {
  api.serve(flightsApi.list, (call) => listFlights(call, call.query));
  api.serve(flightsApi.totals, (call) => flightTotals(call, call.query));
  api.serve(flightsApi.get, (call) => findFlight(call, call.params.id));
  api.serve(flightsApi.update, (call) => editFlight(call, call.params.id, call.body));
  api.serve(flightsApi.remove, (call) => deleteFlight(call, call.params.id));

  api.serve(flightsApi.create, async (call) => {
    const [flight] = await logFlights(call, [call.body], () => '');
    if (!flight) throw new ApiError('flightDeleted');
    return flight;
  });

  api.serve(flightsApi.createBatch, async (call) =>
    wholeList(await logFlights(call, call.body.flights, (index) => `flights.${index}.`)),
  );

  api.serve(flightsApi.fillWeather, (call) =>
    reviseFlight(call, call.params.id, (flight) => withEstimatedWeather(flight, call.body)),
  );

  api.serve(flightsApi.markReviewAsked, (call) =>
    reviseFlight(call, call.params.id, (flight) => ({ ...flight, ...call.body })),
  );

  api.serve(bulkApi.preview, (call) => previewChange(call, call.body));
  api.serveHeavy(bulkApi.change, ({ transact, body }) => changeMany(transact, body));
  api.serveHeavy(bulkApi.undo, ({ transact, params }) => undoChange(transact, params.id));

  api.serveHeavy(flightsApi.exportCsv, async ({ transact, caller, query, now }) => ({
    fileName: `logbook-${localDate(now, caller.profile.timezone)}.csv`,
    body: streamLogbookCsv(transact, query.dialect, query),
  }));

  api.serveHeavy(flightsApi.statement, async ({ transact, caller, query, now }) => ({
    fileName: `experience-${localDate(now, caller.profile.timezone)}.html`,
    body: streamStatement(transact, query, query.listFlights),
  }));
}
