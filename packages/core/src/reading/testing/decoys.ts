import fc from 'fast-check';

interface Wording {
  /** Things with an end date that are not the document. The last of each list is in no vocabulary. */
  things: string[];
  until: string[];
  sentence: string;
}

const WORDINGS: Wording[] = [
  {
    things: [
      'Identity card',
      'Passport',
      'Driving licence',
      'Credit card',
      'Special offer',
      "Examiner's certificate",
      'Previous certificate',
      'Reserve repack',
      'Club membership',
      'Fishing licence',
      'Diving certificate',
      'Locker rental',
      'Gym',
    ],
    until: ['Valid until', 'Expires', 'Expiry date', 'Valid to'],
    sentence: 'We have seen that the # which was shown to us is valid until @.',
  },
  {
    things: [
      'Personalausweis',
      'Kreditkarte',
      'Angebot',
      'Anerkennung des Arztes',
      'Erste-Hilfe-Kurs',
      'Fischereischein',
      'Spindmiete',
    ],
    until: ['Gültig bis', 'Ablaufdatum'],
    sentence: 'Wir weisen darauf hin, dass auch Ihr # nur noch bis @ gültig ist.',
  },
  {
    things: [
      'Osebna izkaznica',
      'Plačilna kartica',
      'Ponudba',
      'Licenca zdravnika',
      'Ribolovno dovoljenje',
      'Najem omarice',
    ],
    until: ['Velja do', 'Datum poteka'],
    sentence: 'Ob tem vas obveščamo tudi o tem, da vaša # velja do @.',
  },
  {
    things: [
      "Carte d'identité",
      'Carte bancaire',
      'Offre',
      'Agrément du médecin',
      'Licence de pêche',
      'Location du casier',
    ],
    until: ["Valable jusqu'au", "Date d'expiration"],
    sentence: "Nous vous rappelons par ailleurs que votre # est valable jusqu'au @.",
  },
  {
    things: [
      "Carta d'identità",
      'Carta di credito',
      'Offerta',
      'Patente di guida',
      'Licenza di pesca',
      'Noleggio armadietto',
    ],
    until: ['Valida fino al', 'Scadenza'],
    sentence: 'Le ricordiamo inoltre che la sua # resta valida fino al @.',
  },
  {
    things: [
      'Documento de identidad',
      'Tarjeta de crédito',
      'Oferta',
      'Licencia de pesca',
      'Alquiler de taquilla',
    ],
    until: ['Válido hasta', 'Caducidad'],
    sentence: 'Le recordamos además que su # sigue siendo válida hasta el @.',
  },
];

const SHAPES: ((thing: string, until: string, date: string) => string)[] = [
  (thing, until, date) => `${thing} ${until.toLowerCase()}: ${date}`,
  (thing, until, date) => `${thing} ${until.toLowerCase()}      ${date}`,
  (thing, until, date) => `${thing} ${until.toLowerCase()}\n${date}`,
  (thing, until, date) => `${thing}\n${until}      ${date}`,
  (thing, until, date) => `${thing}\n${until}: ${date}`,
  (thing, until, date) => `${thing}\nNr.                  44170382\n${until.padEnd(19)}  ${date}`,
  (thing, until, date) => `${thing} 44170382, ${until.toLowerCase()} ${date}`,
  (thing, until, date) => `${until} ${date} (${thing})`,
  (thing, until, date) => `${''.padEnd(thing.length)}    ${until}\n${thing}    ${date}`,
];

/** A few lines, drawn as text, that give the end date of something else. */
export function decoyBlock(date: string): fc.Arbitrary<string> {
  return fc.constantFrom(...WORDINGS).chain(({ things, until, sentence }) => {
    const inSentence = (thing: string) => sentence.replace('#', thing).replace('@', date);
    return fc
      .tuple(
        fc.constantFrom(inSentence, ...SHAPES),
        fc.constantFrom(...things),
        fc.constantFrom(...until),
      )
      .map(([shape, thing, label]) => shape(thing, label, date));
  });
}
