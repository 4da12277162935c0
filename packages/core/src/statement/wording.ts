import { formatDate, type IsoDate } from '../dates';
import { html } from '../invoice-pages';

const TERMS = {
  title: ['Izjava o naletu', 'Statement of flying experience'],
  pilot: ['Pilot', 'Pilot'],
  licence: ['Licenca', 'Licence'],
  validUntil: ['velja do', 'valid until'],
  period: ['Obdobje', 'Period'],
  site: ['Vzletišče', 'Site'],
  operator: ['Organizator', 'Operator'],
  kind: ['Vrsta', 'Kind'],
  selection: ['Le izbrani leti', 'Selected flights only'],
  tandem: ['Tandem', 'Tandem'],
  solo: ['Samostojno', 'Solo'],
  total: ['Skupaj', 'Total'],
  flights: ['Leti', 'Flights'],
  airtime: ['Nalet', 'Airtime'],
  byYear: ['Po koledarskih letih', 'By year'],
  byWing: ['Po padalih', 'By wing'],
  noWing: ['Padalo ni zapisano', 'Wing not recorded'],
  recent: ['Nedavni nalet', 'Recent experience'],
  last12: ['Zadnjih 12 mesecev', 'Last 12 months'],
  last24: ['Zadnjih 24 mesecev', 'Last 24 months'],
  earlier: ['Pred tem dnevnikom', 'Before this logbook'],
  declared: [
    'Po izjavi pilota. Ni vključeno v zgornje vsote.',
    'As declared by the pilot. Not included in the totals above.',
  ],
  untimed: ['Leti brez zapisanega trajanja', 'Flights with no recorded airtime'],
  oath: [
    'Izjavljam, da so podatki točni in se ujemajo z mojim dnevnikom letov.',
    'I declare that these figures are correct and agree with my logbook.',
  ],
  placeAndDate: ['Kraj in datum', 'Place and date'],
  signature: ['Podpis pilota', 'Pilot’s signature'],
  list: ['Seznam letov', 'List of flights'],
  date: ['Datum', 'Date'],
  time: ['Ura', 'Time'],
  wing: ['Padalo', 'Wing'],
} as const;

export type Term = keyof typeof TERMS;

/** Slovene, with English beside it where that differs. */
export function term(name: Term) {
  const [slovene, english]: readonly string[] = TERMS[name];
  return html`${slovene}${english !== slovene && html` <i lang="en">${english}</i>`}`;
}

export const day = (date: IsoDate) => formatDate(date, 'numeric');

/** `112:05`, as logbooks write hours and minutes in any language. */
export const hoursAndMinutes = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
