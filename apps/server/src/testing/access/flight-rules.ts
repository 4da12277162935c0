import { randomUUID } from 'node:crypto';
import { flightsApi } from '@tandem/core/api/flights';
import { bulkApi } from '@tandem/core/api/flights-bulk';
import { importsApi } from '@tandem/core/api/imports';
import { flightEntry } from '../samples';
import { anyAccount, owner, rule, withPlan } from './rights';
import type { Scene } from './scene';

const noFilter = () => ({ query: {} });
const flight = ({ own }: Scene) => ({ params: own.flight });
// A rehearsal undoes each transaction and an import writes in several, so a bad row stops it first.
const oldLog = () => ({
  query: {},
  file: Buffer.from('Date,Site\n2020-07-15,Stol\n2020-02-31,Stol'),
});
const newWing = ({ own }: Scene) => ({ flights: { filter: {} }, changes: { wingId: own.wing.id } });

export const flightRules = [
  rule(flightsApi.list, anyAccount, noFilter),
  rule(flightsApi.totals, anyAccount, noFilter),
  rule(flightsApi.exportCsv, anyAccount, noFilter),
  rule(flightsApi.get, owner, flight),
  rule(flightsApi.create, withPlan(owner), ({ own }) => ({ body: flightEntry(own.site.id) })),
  rule(flightsApi.createBatch, withPlan(owner), ({ own }) => ({
    body: { flights: [flightEntry(own.site.id)] },
  })),
  rule(flightsApi.update, withPlan(owner), (scene) => ({ ...flight(scene), body: { price: '1' } })),
  rule(flightsApi.fillWeather, owner, (scene) => ({ ...flight(scene), body: { tempC: 20 } })),
  rule(flightsApi.markReviewAsked, owner, (scene) => ({
    ...flight(scene),
    body: { reviewAskedAt: scene.own.flight.startAt },
  })),
  rule(flightsApi.remove, owner, flight),

  rule(flightsApi.statement, anyAccount, () => ({ query: { listFlights: 'true' } })),

  rule(bulkApi.preview, owner, (scene) => ({ body: newWing(scene) })),
  rule(bulkApi.change, withPlan(owner), (scene) => ({
    body: { ...newWing(scene), id: randomUUID() },
  })),
  rule(bulkApi.undo, owner, ({ own }) => ({ params: own.bulkChange })),

  rule(importsApi.preview, anyAccount, oldLog),
  rule(importsApi.run, withPlan(anyAccount), oldLog),
  rule(importsApi.list, anyAccount),
  rule(importsApi.deduct, owner, ({ own }) => ({ params: own.flightImport })),
  rule(importsApi.undo, owner, ({ own }) => ({ params: own.flightImport })),
];
