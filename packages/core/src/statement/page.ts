import type { PilotDocument } from '../api/documents';
import type { Flight, FlightFilter } from '../api/flights';
import type { Profile } from '../api/profile';
import type { DateRange, IsoDate } from '../dates';
import { startTimeOf, type Names } from '../flights';
import { html, type Markup } from '../invoice-pages';
import { STYLES } from './styles';
import { groupedBy, sumOf, totalsTable, type Tally } from './totals';
import { day, hoursAndMinutes, term, type Term } from './wording';

/** All that a statement says. It has no place for a passenger or for money. */
export interface Experience {
  pilot: Pick<Profile, 'name' | 'openingFlights' | 'openingMinutes'>;
  licences: Pick<PilotDocument, 'title' | 'number' | 'expiresOn'>[];
  filter: FlightFilter;
  names: Names;
  today: IsoDate;
  tallies: (Tally & { year: number; wingId: string | null; untimed: number; first: IsoDate })[];
  /** Counted back from today, whatever the filter's dates. */
  recent: Record<'last12' | 'last24', { period: DateRange; tallies: Tally[] }>;
}

type ListedFlight = Pick<
  Flight,
  'kind' | 'localDate' | 'startAt' | 'timezone' | 'timeKnown' | 'siteId' | 'wingId' | 'durationMin'
>;

const UNKNOWN = '–';

const span = ({ from, to }: DateRange) => `${day(from)} – ${day(to)}`;

function facts({ pilot, licences, filter, names, today, tallies }: Experience) {
  const fact = (name: Term, value: Markup | string | undefined) =>
    value !== undefined &&
    html`<dt>${term(name)}</dt>
      <dd>${value}</dd>`;
  const licenceLines = licences.map(
    ({ title, number, expiresOn }) =>
      html`<div>
        ${title} ${number}${expiresOn && html`, ${term('validUntil')} ${day(expiresOn)}`}
      </div>`,
  );
  const [firstDay = today] = tallies.map(({ first }) => first).sort();
  const to = filter.to && filter.to < today ? filter.to : today;
  return html`<dl>
    ${fact('pilot', pilot.name)}
    ${fact('licence', licences.length > 0 ? html`${licenceLines}` : '_'.repeat(30))}
    ${fact('period', span({ from: filter.from ?? firstDay, to }))}
    ${fact('site', names.get(filter.siteId ?? ''))}
    ${fact('operator', names.get(filter.operatorId ?? ''))}
    ${fact('kind', filter.kind && term(filter.kind))}
    ${fact('flights', filter.passenger ? term('selection') : undefined)}
  </dl>`;
}

function summary({ tallies, recent, names, pilot }: Experience) {
  const years = groupedBy(tallies, ({ year }) => String(year)).sort(([a], [b]) =>
    a.localeCompare(b),
  );
  const wings = groupedBy(tallies, ({ wingId }) => names.get(wingId ?? ''))
    .sort(([, a], [, b]) => sumOf(b, 'minutes') - sumOf(a, 'minutes'))
    .map(([name, flown]): [Markup | string, Tally[]] => [name ?? term('noWing'), flown]);
  const lately = (['last12', 'last24'] as const).map((name): [Markup, Tally[]] => [
    html`${term(name)}<br /><i>${span(recent[name].period)}</i>`,
    recent[name].tallies,
  ]);
  const untimed = sumOf(tallies, 'untimed');
  const earlier = html`<h2>${term('earlier')}</h2>
    <p>
      ${term('flights')}: <b>${pilot.openingFlights}</b> · ${term('airtime')}:
      <b>${hoursAndMinutes(pilot.openingMinutes)}</b>
    </p>
    <p class="under">${term('declared')}</p>`;
  return html`<h2>${term('byYear')}</h2>
    ${totalsTable(years, tallies)} ${untimed > 0 && html`<p>${term('untimed')}: ${untimed}</p>`}
    <h2>${term('byWing')}</h2>
    ${totalsTable(wings)}
    <h2>${term('recent')}</h2>
    ${totalsTable(lately)} ${pilot.openingFlights + pilot.openingMinutes > 0 && earlier}`;
}

/** A page in pieces, so that a long list can be streamed: `start`, then any `list` parts, then `end`. */
export function statementPage(experience: Experience) {
  const { names, pilot } = experience;
  const body = html`<h1>${term('title')}</h1>
    ${facts(experience)} ${summary(experience)}
    <section class="signing">
      <p class="under">${term('oath')}</p>
      <div><span>${term('placeAndDate')}</span><span>${term('signature')}</span></div>
    </section>`;
  const heading = (name: Term) =>
    html`<th class="${name === 'site' || name === 'wing' ? '' : 'short'}">${term(name)}</th>`;
  const headings = html`${(['date', 'time', 'site', 'wing', 'kind', 'airtime'] as const).map(heading)}`;
  const cellsOf = (flight: ListedFlight) => [
    flight.localDate.split('-').reverse().join('.'),
    startTimeOf(flight),
    names.get(flight.siteId),
    names.get(flight.wingId ?? ''),
    flight.kind === 'solo' ? 'Solo' : 'Tandem',
    flight.durationMin && hoursAndMinutes(flight.durationMin),
  ];
  const rowOf = (flight: ListedFlight) =>
    `<tr>${html`${cellsOf(flight).map((cell) => html`<td>${cell ?? UNKNOWN}</td>`)}`.source}</tr>`;
  const title = html`Izjava o naletu, ${pilot.name}`;
  return {
    start: `<!doctype html><html lang="sl"><meta charset="utf-8"><title>${title.source}</title>${STYLES}<body>${body.source}`,
    list: {
      start: `<section class="list"><h2>${term('list').source}</h2><table><thead><tr>${headings.source}</tr></thead><tbody>`,
      rows: (flights: ListedFlight[]) => flights.map(rowOf).join(''),
      end: '</tbody></table></section>',
    },
    end: '</body></html>',
  };
}
