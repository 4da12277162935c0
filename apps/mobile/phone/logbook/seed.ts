import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { fromServer, server } from '../testing';

export const onServer = async (pilot, query = {}) =>
  (await pilot.call(flightsApi.list, { query: { limit: 500, ...query } })).items;

/** A pilot with a site and two operators, of which one has a usual fee of 40. */
export async function pilotWithSite(profile = {}) {
  const { addSite, flightEntry } = await fromServer('testing/samples');
  const pilot = await server.signIn(profile);
  const site = await addSite(pilot, { lat: 46.18, lon: 13.78 });
  const operator = (body) =>
    pilot.call(contactsApi.create, { body: { id: crypto.randomUUID(), ...body } });
  const air = await operator({ name: 'Soča Air', usualFee: '40' });
  await operator({ name: 'Alpine Wings' });

  async function log(...entries) {
    const flights = await Promise.all(entries.map((fields) => flightEntry(site.id, fields)));
    return (await pilot.call(flightsApi.createBatch, { body: { flights } })).items;
  }
  return { pilot, site, air, log };
}
