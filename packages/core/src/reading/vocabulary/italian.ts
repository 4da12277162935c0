import type { Language } from './language';

export const italian: Language = {
  locales: ['it'],
  numerals: { un: 1, uno: 1, due: 2, tre: 3, quattro: 4, cinque: 5, dodici: 12 },
  phrases: {
    expiry:
      'scadenza, scade, scadrà, valido fino, valida fino, valido sino, valida sino, fine validità, termine, scad, cessa, termina, data fine, fine copertura, da rinnovare entro, rinnovo entro, idoneo fino, rinnovato fino, rinnovata fino, cessazione, ultimo giorno di validità, fine della copertura, fine della validità, data di scadenza, scadono, scadente, in scadenza, validità fino, validi fino, valide fino, valevole fino, valevole sino, vale fino, in vigore fino, efficace fino, operante fino, coperto fino, assicurato fino, prorogato fino, prorogata fino, convalidato fino, convalidata fino, cessano, cesserà, terminerà, terminano, decade, si conclude, ha termine, fine, fine garanzia, fine periodo, ultimo giorno, ultimo giorno di copertura, da convalidare entro, rinnovare entro, limite di validità, data limite',
    validity:
      'valido, valida, valevole, validità, durata, periodo, copertura, operante, in vigore, vale, efficacia, validi, valide, efficace, vigore, vigenza, operanti, prestata, opera, dura, decorre, stagione, annualità, rinnovata, rinnovato, prorogata',
    until: 'al, fino al, sino al, alle, fino alla, sino alla, a tutto, fino, sino',
    from: 'dal, dalle, decorrenza, effetto, inizio, valido dal, valida dal, a partire dal, a decorrere dal, decorre dal, inizia',
    filler:
      'il, ore, del, giorno, mezzanotte del, compreso, incluso, compresa, inclusa, inclusi, mezzanotte, le ore, tutto il, di',
    noExpiry:
      'illimitata, senza scadenza, nessuna scadenza, permanente, tempo indeterminato, illimitato, non scade, senza limiti di tempo, a vita, senza limite, fino a revoca, non ha scadenza, non soggetto a scadenza, durata illimitata',
    notApplicable: 'non applicabile, nessuna',
    issue:
      'rilascio, rilasciato, rilasciata, emissione, emesso, emessa, conseguito, conseguita, ril, convalidato, convalidata, convalida, stampato, superato, stipulato, stipula, ripiegato, effettuata, conseguimento, ottenuto, ottenuta, sottoscritto, sottoscrizione, redatto, effettuato, eseguita, eseguito, sostenuto, frequentato, rinnovato il, firmato',
    birth: 'nascita, nato, nata',
    exam: 'visita, esame, controllo, corso, verifica, visitato, visitata, accertamento, prova',
    next: 'prossimo, prossima, entro, da ripetere, richiamo, aggiornamento',
    medical:
      'medico, medica, psicofisica, sanitario, idoneità psicofisica, idoneo, certificato di idoneità, aeromedico, idonea, sanitaria, medico-sportiva',
    class: 'classe',
    singlePilot: 'pilota singolo',
    insurance:
      "assicurazione, assicurazioni, assicurativa, polizza, assicurato, responsabilità civile, assicurativo, assicurata, assicuratore, RC, RCT, attestato di assicurazione, attestato d'assicurazione, tessera assicurativa",
    policy: 'polizza, contratto, condizioni particolari',
    cover: 'copertura, garanzia, garanzie',
    licence: 'licenza, attestato, brevetto, tessera, VDS/VL n, patentino, tesserino, libretto',
    rating: 'abilitazione, abilitazioni, abilitato, abilitata, qualifica, privilegi',
    tandem: 'biposto, passeggero, passeggeri',
    otherRating: 'istruttore, monoposto, traino, paramotore',
    member:
      'socio, tesseramento, associativa, club, associazione, tessera associativa, tessera sociale, tessera socio, tessera del club, tessera federale, soci',
    firstAid: 'primo soccorso, pronto soccorso, BLSD',
    radio: 'radiotelefonia, radiotelefonista',
    passport: 'passaporto',
    identityCard:
      "identità, carta d'identità, documento di riconoscimento, C.I., documento del titolare, identificazione",
    equipment:
      'paracadute di soccorso, paracadute di emergenza, ripiegamento, revisione, imbrago, vela, attrezzatura, paracadute, emergenza, selletta, casco, ala',
    otherPermit:
      "patente, permesso di soggiorno, tessera sanitaria, permesso, patente di guida, porto d'armi, pesca, caccia, visto",
    certificate: 'certificato, attestazione, idoneità',
    card: 'carta',
    unrelated:
      'precedente, ultimo, ultima, pagamento, premio, rata, audiogramma, scaduto, scaduta, disdetta, vecchio, sostituisce, esaminatore, medico esaminatore, medico certificatore, del medico, dottore, autorizzazione, accreditamento, iscrizione, albo, ambulatorio, timbro, agente, intermediario, carta di credito, carta di pagamento, bancomat, addebito, versare, pagare, quota, fattura, offerta, preventivo, sconto, promozione, tariffa, prezzo, condizioni, modulo, ricorso, recesso, vaccinazione, occhiali, oculistica, elettrocardiogramma, dott, dott.ssa, specialista, struttura, centro, scuola, vista, udito, visus, audiometria, analisi, cardiologico, pagata, pagato, versamento, quietanza, frazionamento, codice sconto, buono, fedeltà, noleggio, accordo quadro, convenzione, riassicurazione, sinistro, sinistri, denuncia, reclamo, casellario, notaio, firma digitale, mora, precedenti, conservati, conservazione, esenzione, terapia, esibito, esibita, presentato, allegati, proposta',
    otherPaper: 'buono regalo, biglietto, abbonamento, funivia, scontrino',
    flying: 'parapendio, volo libero, volo da diporto, VDS, pilota, volo',
    number: 'numero, n',
    otherNumber: 'codice fiscale, partita IVA, telefono, cliente, agenzia, massimale, sostituisce',
    field:
      'nome, cognome, titolare, indirizzo, residenza, nazionalità, cittadinanza, limitazioni, note, firma, luogo, esito, contraente, intestatario, nominativo, atleta, paziente, categoria, specialità, attività, prescrizioni',
    plain:
      'data, di, della, dello, la, lo, le, questo, questa, presente, è, ha, resta, rimane, sua, suo, per, con, attuale, nuovo, nuova, dati, tipo, trasporto, documento, del, dei, delle, degli, dell, il, i, gli, un, una, uno, e, ed, o, in, su, da, che, si, sono, sarà, saranno, avrà, hanno, essere, viene, stato, stata, intende, risulta, restano, mantiene, conserva, vostra, vostro, tua, tuo, esso, essa, stesso, stessa, suddetto, sopra, pertanto, quindi, ancora, solo, comunque, automaticamente, gg, aaaa, dettagli, generali, estremi, prestazioni, due, tre, cinque, può, possono, potrà, deve, autorizzato, esercitare, esercitata',
    endOfMonth: 'fine, fine mese, fine del mese, tutto',
    months: 'mese, mesi',
    years: 'anno, anni',
  },
};
