import type { Language } from './language';

export const italian: Language = {
  locales: ['it'],
  phrases: {
    expiry:
      'scadenza, scade, scadrà, valido fino, valida fino, valido sino, valida sino, fine validità, termine, scad, cessa, termina, data fine, fine copertura, da rinnovare entro, rinnovo entro',
    validity: 'valido, valida, valevole, validità, durata, periodo, copertura',
    until: 'al, fino al, sino al, alle, fino alla, sino alla, a tutto',
    from: 'dal, dalle, decorrenza, effetto, inizio',
    filler: 'il, ore, del, giorno, mezzanotte del',
    noExpiry: 'illimitata, senza scadenza, nessuna scadenza, permanente',
    issue:
      'rilascio, rilasciato, rilasciata, emissione, emesso, emessa, conseguito, conseguita, ril, convalidato, convalidata, convalida',
    birth: 'nascita, nato, nata',
    exam: 'visita, esame',
    next: 'prossimo, prossima',
    unrelated:
      'precedente, ultimo, ultima, pagamento, premio, rata, audiogramma, scaduto, scaduta, disdetta',
    medical: 'medico, medica, psicofisica, sanitario',
    insurance:
      'assicurazione, assicurazioni, assicurativa, polizza, assicurato, responsabilità civile',
    licence: 'licenza, attestato, brevetto, tessera, VDS/VL n',
    flying: 'parapendio, volo libero, volo da diporto, VDS, abilitazioni, pilota',
    tandem: 'biposto, passeggero',
    otherRating: 'istruttore, monoposto',
    class: 'classe',
    singlePilot: 'pilota singolo',
    number: 'numero, n',
    certificate: 'certificato',
    policy: 'polizza, contratto',
    member: 'socio',
    otherNumber: 'codice fiscale, partita IVA, telefono, cliente, agenzia, massimale, sostituisce',
    otherPaper: 'buono regalo, biglietto, rapporto di revisione, porosità, abbonamento, funivia',
    notApplicable: 'non applicabile, nessuna',
  },
};
