import type { Language } from './language';

export const spanish: Language = {
  locales: ['es', 'ca'],
  numerals: { un: 1, uno: 1, dos: 2, tres: 3, cuatro: 4, cinco: 5, doce: 12 },
  phrases: {
    expiry:
      'caducidad, caduca, vencimiento, vence, expiración, válido hasta, válida hasta, vàlida fins, caducitat, fin de vigencia, fecha de fin, finaliza, finalización, fin de validez, fin de cobertura, renovar antes, vto, expira, apto hasta, renovada hasta, último día de validez, fecha límite, término, vigente hasta',
    validity: 'válido, válida, validez, vigencia, vigente, periodo, duración, en vigor',
    until: 'hasta, al, a, fins',
    from: 'desde, del, efecto, inicio, válido desde, válida desde',
    filler: 'el, las, horas, día, h del, horas del, medianoche del',
    noExpiry:
      'indefinida, indefinido, sin caducidad, no caduca, sin fecha de caducidad, sin vencimiento, ilimitada',
    notApplicable: 'no aplica, no procede, ninguna',
    issue:
      'expedición, expedida, expedido, emisión, emitido, emitida, obtención, expide, impreso, otorgada, obtenida, superado, plegado el',
    birth: 'nacimiento, nacido, nacida, naixement',
    exam: 'reconocimiento, examen, curso, control, prueba',
    next: 'próximo, próxima, siguiente, antes del, reciclaje, cita',
    medical: 'médico, médica, apto, aptitud',
    class: 'clase',
    singlePilot: 'un solo piloto',
    insurance: 'seguro, seguros, asegurado, aseguradora, responsabilidad civil, assegurança',
    policy: 'póliza, contrato, condiciones particulares',
    cover: 'cobertura, coberturas, garantía',
    licence: 'licencia, llicència, título, titulación, carnet',
    rating: 'habilitación, habilitaciones',
    tandem: 'biplaza, pasajero',
    otherRating: 'monoplaza, remolque, monitor',
    member: 'federado, afiliación',
    firstAid: 'primeros auxilios, socorrismo',
    radio: 'radiotelefonía, radiofonista, radiotelefonista',
    passport: 'pasaporte',
    identityCard: 'DNI, NIE, identidad',
    equipment:
      'paracaídas de emergencia, paracaídas, plegado, replegado, revisión del equipo, informe de revisión, arnés, equipo',
    otherPermit: 'permiso de conducir, carnet de conducir, conducción, residencia, permiso',
    certificate: 'certificado, informe',
    card: 'tarjeta',
    unrelated:
      'anterior, previo, último, pago, prima, recibo, audiograma, caducado, caducada, cancelación, preaviso, antiguo, antigua, previa, sustituye, examinador, médico examinador, del médico, facultativo, autorización, acreditación, colegiación, sello, mediador, corredor, tarjeta de crédito, tarjeta bancaria, tarjeta de pago, domiciliación, cargo, pagar, cuota, tasa, factura, oferta, presupuesto, descuento, promoción, tarifa, precio, condiciones generales, formulario, recurso, vacuna, gafas, electrocardiograma, lingüística',
    otherPaper: 'vale regalo, billete, abono de temporada',
    flying: 'piloto, vuelo libre, vuelo',
    number: 'número, núm, n',
    otherNumber: 'DNI, NIF, CIF, NIE, teléfono, examinador, colegiado, sustituye',
    field:
      'nombre, apellidos, titular, domicilio, dirección, nacionalidad, limitaciones, observaciones, lugar, nivel, tomador, resultado',
    plain:
      'fecha, este, esta, es, son, será, tiene, su, los, para, con, actual, nuevo, nueva, datos, particulares',
  },
};
