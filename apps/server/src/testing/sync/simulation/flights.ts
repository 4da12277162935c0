import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { flightsApi, newFlight, type FlightChanges } from '@tandem/core/api/flights';
import { sitesApi } from '@tandem/core/api/sites';
import { flightEntry } from '../../samples';
import type { Phone } from '../phone';
import { sortedIds, write, type Action, type Run } from './run';

/** What a pilot does to flights and sites, and what the server must then hold. */
export function flightWork({ below, pick, tally, phones, observer }: Run) {
  const expected = new Map<string, FlightChanges>();
  const expectedSites = new Set<string>();

  /** Some flight that the phone shows, found by the order of logging so that a seed repeats. */
  function someFlight(phone: Phone) {
    const shown = phone
      .logbook()
      .flights.toSorted((a, b) => Number(a.durationMin) - Number(b.durationMin));
    const flight = pick(shown);
    return flight && phone.about(flight.id);
  }

  function addSite(phone: Phone) {
    const subjectId = randomUUID();
    const fields = { name: `Site ${expectedSites.size}`, timezone: 'Europe/Ljubljana' };
    return write(phone, { kind: 'addSite', subjectId, fields }, () => expectedSites.add(subjectId));
  }

  let logged = 0;
  function log(phone: Phone, count: number) {
    const site = pick(phone.logbook().sites);
    if (!site) return addSite(phone);
    const entries = Array.from({ length: count }, () =>
      newFlight.parse(flightEntry(site.id, { durationMin: ++logged, notes: '' })),
    );
    return write(phone, { kind: 'logFlights', entries }, () => {
      for (const { id, ...fields } of entries) expected.set(id, fields);
      tally.flights += count;
    });
  }

  /** Each phone edits fields of its own, so that there is one right outcome. */
  async function edit(phone: Phone) {
    const about = someFlight(phone);
    const site = pick(phone.logbook().sites);
    if (!about || !site) return;
    const fields =
      phone === phones[0]
        ? { notes: `Note ${below(1000)}`, siteId: site.id }
        : { price: `${below(200)}.50` };
    await write(phone, { kind: 'editFlight', ...about, fields }, () => {
      Object.assign(expected.get(about.subjectId) ?? {}, fields);
      tally.edits++;
    });
  }

  async function remove(phone: Phone) {
    const about = someFlight(phone);
    if (!about) return;
    await write(phone, { kind: 'deleteFlight', ...about }, () => {
      expected.delete(about.subjectId);
      tally.deletes++;
    });
  }

  const actions: Action[] = [
    [6, (phone) => log(phone, 1)],
    [1, (phone) => log(phone, 2 + below(6))],
    [1, addSite],
    [5, edit],
    [2, remove],
  ];

  async function check() {
    const { items: flights } = await observer.call(flightsApi.list, { query: { limit: 500 } });
    const { items: sites } = await observer.call(sitesApi.list);
    assert.deepEqual(sortedIds(flights), [...expected.keys()].sort(), 'flights lost or doubled');
    assert.deepEqual(sortedIds(sites), [...expectedSites].sort(), 'sites lost or doubled');
    for (const flight of flights) {
      assert.deepEqual(flight, { ...flight, ...expected.get(flight.id) }, 'an edit was lost');
    }
    for (const phone of phones) {
      assert.deepEqual(phone.logbook().flights, flights, 'a phone disagrees with the server');
    }
  }

  return { actions, check };
}
