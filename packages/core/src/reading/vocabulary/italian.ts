import type { Language } from './language';

export const italian: Language = {
  locales: ['it'],
  numerals: { un: 1, uno: 1, due: 2, tre: 3, quattro: 4, cinque: 5, dodici: 12 },
  phrases: {
    expiry:
      'scadenza, scade, scadrà, valido fino, valida fino, valido sino, valida sino, fine validità, termine, scad, cessa, termina, data fine, fine copertura, da rinnovare entro, rinnovo entro, idoneo fino, rinnovato fino, rinnovata fino, cessazione, ultimo giorno di validità, fine della copertura, fine della validità',
    validity:
      'valido, valida, valevole, validità, durata, periodo, copertura, operante, in vigore, vale, efficacia',
    until: 'al, fino al, sino al, alle, fino alla, sino alla, a tutto, fino, sino',
    from: 'dal, dalle, decorrenza, effetto, inizio, valido dal, valida dal',
    filler: 'il, ore, del, giorno, mezzanotte del, compreso, incluso',
    noExpiry:
      'illimitata, senza scadenza, nessuna scadenza, permanente, tempo indeterminato, illimitato, non scade, senza limiti di tempo',
    notApplicable: 'non applicabile, nessuna',
    issue:
      'rilascio, rilasciato, rilasciata, emissione, emesso, emessa, conseguito, conseguita, ril, convalidato, convalidata, convalida, stampato, superato, stipulato, stipula, ripiegato, effettuata',
    birth: 'nascita, nato, nata',
    exam: 'visita, esame, controllo, corso, verifica',
    next: 'prossimo, prossima, entro, da ripetere, richiamo, aggiornamento',
    medical:
      'medico, medica, psicofisica, sanitario, idoneità psicofisica, idoneo, certificato di idoneità',
    class: 'classe',
    singlePilot: 'pilota singolo',
    insurance:
      'assicurazione, assicurazioni, assicurativa, polizza, assicurato, responsabilità civile',
    policy: 'polizza, contratto, condizioni particolari',
    cover: 'copertura, garanzia, garanzie',
    licence: 'licenza, attestato, brevetto, tessera, VDS/VL n',
    rating: 'abilitazione, abilitazioni, abilitato',
    tandem: 'biposto, passeggero',
    otherRating: 'istruttore, monoposto, traino, paramotore',
    member: 'socio, tesseramento, associativa',
    firstAid: 'primo soccorso, pronto soccorso, BLSD',
    radio: 'radiotelefonia, radiotelefonista',
    passport: 'passaporto',
    identityCard: "identità, carta d'identità, documento di riconoscimento",
    equipment:
      'paracadute di soccorso, paracadute di emergenza, ripiegamento, revisione, imbrago, vela, attrezzatura',
    otherPermit: 'patente, permesso di soggiorno, tessera sanitaria, permesso',
    certificate: 'certificato, attestazione, idoneità',
    card: 'carta',
    unrelated:
      'precedente, ultimo, ultima, pagamento, premio, rata, audiogramma, scaduto, scaduta, disdetta, vecchio, sostituisce, esaminatore, medico esaminatore, medico certificatore, del medico, dottore, autorizzazione, accreditamento, iscrizione, albo, ambulatorio, timbro, agente, intermediario, carta di credito, carta di pagamento, bancomat, addebito, versare, pagare, quota, fattura, offerta, preventivo, sconto, promozione, tariffa, prezzo, condizioni, modulo, ricorso, recesso, vaccinazione, occhiali, oculistica, elettrocardiogramma',
    otherPaper: 'buono regalo, biglietto, abbonamento, funivia, scontrino',
    flying: 'parapendio, volo libero, volo da diporto, VDS, pilota, volo',
    number: 'numero, n',
    otherNumber: 'codice fiscale, partita IVA, telefono, cliente, agenzia, massimale, sostituisce',
    field:
      'nome, cognome, titolare, indirizzo, residenza, nazionalità, cittadinanza, limitazioni, note, firma, luogo, esito, contraente',
    plain:
      'data, di, della, dello, la, lo, le, questo, questa, presente, è, ha, resta, rimane, sua, suo, per, con, attuale, nuovo, nuova, dati, tipo, trasporto, documento',
  },
};
