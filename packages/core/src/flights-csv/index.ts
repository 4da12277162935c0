import type { Flight } from '../api/flights';
import { csvWriter, type CsvColumn, type CsvDialect } from '../csv';
import {
  CONDITION_LABELS,
  earningsOf,
  KIND_LABELS,
  PAYMENT_LABELS,
  SOURCE_LABELS,
  startTimeOf,
  type Names,
} from '../flights';
import { internationalPhone } from '../phones';

type Column = CsvColumn<Flight>;

const text = (title: string, value: Column['value']): Column => ({ title, kind: 'text', value });
const number = (title: string, value: Column['value']): Column => ({
  title,
  kind: 'number',
  value,
});

/** Phones are in international form, since a spreadsheet drops a leading zero. */
export function logbookCsv(names: Names, dialect: CsvDialect, homeTimezone: string) {
  const nameOf = (id: string | null) => id && names.get(id);
  return csvWriter(
    [
      text('Date', (flight) => flight.localDate),
      text('Time', startTimeOf),
      text('Site', (flight) => nameOf(flight.siteId)),
      text('Operator', (flight) => nameOf(flight.operatorId)),
      number('Minutes', (flight) => flight.durationMin),
      text('Passenger', (flight) => flight.passengerName),
      text(
        'Phone',
        ({ passengerPhone: phone }) => phone && internationalPhone(phone, homeTimezone),
      ),
      text('Source', ({ passengerSource }) => passengerSource && SOURCE_LABELS[passengerSource]),
      number('Price (EUR)', (flight) => flight.price),
      number('Pilot fee (EUR)', (flight) => flight.pilotFee),
      number('Earnings (EUR)', earningsOf),
      text('Payment', ({ paymentMethod }) => paymentMethod && PAYMENT_LABELS[paymentMethod]),
      text('Conditions', ({ conditions }) => conditions && CONDITION_LABELS[conditions]),
      number('Wind (km/h)', (flight) => flight.windKmh),
      number('Wind from (deg)', (flight) => flight.windDirDeg),
      number('Temperature (C)', (flight) => flight.tempC),
      text('Weather estimated', (flight) => (flight.weatherEstimated ? 'yes' : 'no')),
      text('Wing', (flight) => nameOf(flight.wingId)),
      text('Harness', (flight) => nameOf(flight.harnessId)),
      text('Notes', (flight) => flight.notes),
      text('Start (UTC)', (flight) => (flight.timeKnown ? flight.startAt : null)),
      text('Timezone', (flight) => flight.timezone),
      text('Id', (flight) => flight.id),
      text('Kind', (flight) => KIND_LABELS[flight.kind]),
    ],
    dialect,
  );
}
