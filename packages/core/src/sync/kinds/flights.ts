import { flightsApi } from '../../api/flights';
import { HOME_TIMEZONE } from '../../dates';
import { changedFlight, loggedFlight, withEstimatedWeather } from '../../flights';
import { isRefusal } from '../refusal';
import { addOnce, changing, revise, target, type Rules, type View } from './rule';

const timezoneAt = ({ sites }: View, siteId = '') => sites.get(siteId)?.timezone ?? HOME_TIMEZONE;

export const FLIGHT_RULES: Rules<
  'logFlights' | 'editFlight' | 'deleteFlight' | 'fillWeather' | 'markReviewAsked'
> = {
  logFlights: {
    topic: 'flights',
    action: 'create',
    show({ entries, queuedAt: at }, view) {
      for (const entry of entries) {
        const siteTimezone = timezoneAt(view, entry.siteId);
        addOnce(view.flights, loggedFlight(entry, { pilotId: view.pilotId, siteTimezone, at }));
      }
    },
    async send({ entries, queuedAt }, { client }) {
      const [body] = entries;
      if (body && entries.length === 1) {
        return { flights: [await client(flightsApi.create, { body, queuedAt })] };
      }
      const batch = { body: { flights: entries }, queuedAt };
      const { items } = await client(flightsApi.createBatch, batch);
      const saved = new Set(items.map(({ id }) => id));
      const deletedIds = entries.map(({ id }) => id).filter((id) => !saved.has(id));
      return { flights: items, deletedIds };
    },
  },
  editFlight: {
    topic: 'flights',
    action: 'edit',
    show({ subjectId, fields, flight, queuedAt: at }, view) {
      const siteTimezone = timezoneAt(view, fields.siteId);
      addOnce(view.flights, flight);
      revise(view.flights, subjectId, (shown) =>
        changedFlight(shown, fields, { siteTimezone, at }),
      );
    },
    send: async (write, { client }) => ({
      flights: [await client(flightsApi.update, changing(write))],
    }),
  },
  deleteFlight: {
    topic: 'flights',
    action: 'delete',
    show: ({ subjectId, flight, refusal }, { flights, deletedIds }) =>
      refusal ? addOnce(flights, flight) : void deletedIds.add(subjectId),
    send: (write, { client }) =>
      client(flightsApi.remove, target(write)).then(() => ({ deletedIds: [write.subjectId] })),
  },
  fillWeather: {
    topic: 'flights',
    action: 'mark',
    show: ({ subjectId, fields }, { flights }) =>
      revise(flights, subjectId, (flight) => withEstimatedWeather(flight, fields)),
    async send(write, { client }) {
      try {
        return { flights: [await client(flightsApi.fillWeather, changing(write))] };
      } catch (error) {
        // The pilot did not ask for it, and so is not asked to mend it.
        if (isRefusal(error)) return {};
        throw error;
      }
    },
  },
  markReviewAsked: {
    topic: 'flights',
    action: 'mark',
    show: ({ subjectId, fields }, { flights }) =>
      revise(flights, subjectId, (flight) => ({ ...flight, ...fields })),
    send: async (write, { client }) => ({
      flights: [await client(flightsApi.markReviewAsked, changing(write))],
    }),
  },
};
