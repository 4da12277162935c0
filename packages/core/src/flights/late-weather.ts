import type { Client } from '../api/client';
import { isApiError, isRefusal } from '../api/errors';
import type { Flight } from '../api/flights';
import type { Site } from '../api/sites';
import { weatherApi, type Weather, type WeatherRequest } from '../api/weather';
import { DAY_MS } from '../dates';
import { retryingJob, type Clock } from '../retrying';
import { awaitsWeather, weatherRequestFor } from './weather';

/** A source holds only recent days, so asking ends this long after a flight was last saved. */
const ASK_FOR_MS = 7 * DAY_MS;

/** Finds weather for flights saved without it, apart from the outbox, which it never holds up. */
export function createLateWeather(
  { client, clock }: { client: Client; clock: Clock },
  save: (flightId: string, weather: Weather) => Promise<void>,
) {
  const wanted = new Map<string, WeatherRequest>();
  const answered = new Set<string>();
  const question = (flightId: string, request: WeatherRequest) =>
    flightId + JSON.stringify(request);

  function settle(flightId: string, request: WeatherRequest) {
    answered.add(question(flightId, request));
    wanted.delete(flightId);
  }

  const job = retryingJob(async () => {
    for (const [flightId, request] of wanted) {
      try {
        const fields = await client(weatherApi.estimate, { body: request });
        const moved = JSON.stringify(wanted.get(flightId)) !== JSON.stringify(request);
        if (moved) continue;
        await save(flightId, fields);
        settle(flightId, request);
      } catch (error) {
        if (isApiError(error, 'weatherNotSetUp')) wanted.forEach((each, id) => settle(id, each));
        else if (isRefusal(error)) settle(flightId, request);
        else throw error;
      }
    }
  }, clock);

  return {
    notice({
      flights,
      sites,
      deletedIds,
    }: {
      flights: Flight[];
      sites: Site[];
      deletedIds: string[];
    }) {
      const siteById = new Map(sites.map((site) => [site.id, site]));
      const savedSince = new Date(clock.now().getTime() - ASK_FOR_MS).toISOString();
      for (const id of deletedIds) wanted.delete(id);
      for (const flight of flights) {
        const due = awaitsWeather(flight) && flight.updatedAt > savedSince;
        const request = due && weatherRequestFor(siteById.get(flight.siteId), flight.startAt);
        if (request && !answered.has(question(flight.id, request))) wanted.set(flight.id, request);
        else wanted.delete(flight.id);
      }
    },
    job,
  };
}
