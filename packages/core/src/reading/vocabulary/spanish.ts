import type { Language } from './language';

export const spanish: Language = {
  locales: ['es', 'ca'],
  phrases: {
    expiry:
      'caducidad, caduca, vencimiento, vence, expiración, válido hasta, válida hasta, vàlida fins, caducitat, fin de vigencia, fecha de fin, finaliza, finalización, fin de validez, fin de cobertura, renovar antes, vto',
    validity: 'válido, válida, validez, vigencia, vigente, periodo, duración, en vigor',
    until: 'hasta, al, a, fins',
    from: 'desde, del, efecto, inicio',
    filler: 'el, las, horas, día, h del, horas del, medianoche del',
    noExpiry: 'indefinida, indefinido, sin caducidad, no caduca',
    issue: 'expedición, expedida, expedido, emisión, emitido, emitida, obtención, expide',
    birth: 'nacimiento, nacido, nacida, naixement',
    exam: 'reconocimiento, examen',
    next: 'próximo, próxima, siguiente',
    unrelated:
      'anterior, previo, último, pago, prima, recibo, audiograma, caducado, caducada, cancelación, preaviso',
    medical: 'médico, médica',
    insurance: 'seguro, seguros, asegurado, aseguradora, responsabilidad civil, assegurança',
    licence: 'licencia, llicència, título, titulación, carnet',
    flying: 'piloto, vuelo libre, habilitación',
    tandem: 'biplaza, pasajero',
    otherRating: 'monoplaza',
    class: 'clase',
    singlePilot: 'un solo piloto',
    number: 'número, núm, n',
    certificate: 'certificado, tarjeta, informe',
    policy: 'póliza, contrato',
    member: 'federado',
    otherNumber: 'DNI, NIF, CIF, NIE, teléfono, examinador, colegiado, sustituye',
    otherPaper: 'vale regalo, billete, informe de revisión, porosidad, abono de temporada',
    notApplicable: 'no aplica, no procede, ninguna',
  },
};
