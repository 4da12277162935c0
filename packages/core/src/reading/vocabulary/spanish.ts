import type { Language } from './language';

export const spanish: Language = {
  locales: ['es', 'ca'],
  numerals: { un: 1, uno: 1, dos: 2, tres: 3, cuatro: 4, cinco: 5, doce: 12 },
  phrases: {
    expiry:
      'caducidad, caduca, vencimiento, vence, expiración, válido hasta, válida hasta, vàlida fins, caducitat, fin de vigencia, fecha de fin, finaliza, finalización, fin de validez, fin de cobertura, renovar antes, vto, expira, apto hasta, renovada hasta, último día de validez, fecha límite, término, vigente hasta, fecha de caducidad, caducará, caducan, vencerá, vencen, expirará, expiran, finalizará, finalizan, termina, terminará, terminación, concluye, cesa, se extingue, extinción, válidos hasta, válidas hasta, validez hasta, vigencia hasta, en vigor hasta, cubierto hasta, asegurado hasta, habilitado hasta, prorrogada hasta, renovado hasta, revalidada hasta, revalidar antes, renovación antes, fecha fin, fecha final, fin, fin del seguro, fin de efecto, último día, último día de cobertura, límite de validez, cad, venc, vàlid fins, venciment',
    validity:
      'válido, válida, validez, vigencia, vigente, periodo, duración, en vigor, válidos, válidas, vigentes, vigor, período, temporada, anualidad, surte efecto, cubre, renovada, prorrogada, vigència, validesa',
    until: 'hasta, al, a, fins',
    from: 'desde, del, efecto, inicio, válido desde, válida desde, comienza, comienzo, empieza, a partir del, entra en vigor, entrada en vigor',
    filler:
      'el, las, horas, día, h del, horas del, medianoche del, inclusive, incluido, ambos inclusive, medianoche, la, de, h, fecha',
    noExpiry:
      'indefinida, indefinido, sin caducidad, no caduca, sin fecha de caducidad, sin vencimiento, ilimitada, permanente, vitalicia, vitalicio, sin límite, sin límite de tiempo, duración indefinida, no vence',
    notApplicable: 'no aplica, no procede, ninguna',
    issue:
      'expedición, expedida, expedido, emisión, emitido, emitida, obtención, expide, impreso, otorgada, obtenida, superado, plegado el, concedida, concedido, concesión, otorgado, obtenido, firmado, suscrito, contratación, realizado, realizada, alta, renovada el, revisado el',
    birth: 'nacimiento, nacido, nacida, naixement',
    exam: 'revisión, reconocimiento, examen, curso, control, prueba, reconocido, reconocida, examinado, evaluación, exploración, consulta',
    next: 'próximo, próxima, siguiente, antes del, reciclaje, cita',
    medical: 'médico, médica, apto, aptitud, aeromédico, psicofísica, psicofísico, apta, salud',
    class: 'clase',
    singlePilot: 'un solo piloto',
    insurance:
      'seguro, seguros, asegurado, aseguradora, responsabilidad civil, assegurança, asegurada, asegurador, RC, tarjeta de seguro',
    policy: 'póliza, contrato, condiciones particulares',
    cover: 'cobertura, coberturas, garantía',
    licence:
      'licencia, llicència, título, titulación, carnet, carné, tarjeta de piloto, licencia federativa',
    rating: 'habilitación, habilitaciones, habilitado, anotación, anotaciones, atribuciones',
    tandem: 'biplaza, pasajero, pasajeros',
    otherRating: 'monoplaza, remolque, monitor',
    member: 'federado, afiliación, socio, club, afiliado',
    firstAid: 'primeros auxilios, socorrismo, RCP, soporte vital',
    radio: 'radiotelefonía, radiofonista, radiotelefonista',
    passport: 'pasaporte',
    identityCard: 'DNI, NIE, identidad, identificación',
    equipment:
      'paracaídas de emergencia, paracaídas, plegado, replegado, revisión del equipo, informe de revisión, arnés, equipo, emergencia, silla, vela, casco, ala',
    otherPermit:
      'permiso de conducir, carnet de conducir, conducción, residencia, permiso, visado, pesca, caza, buceo, tarjeta sanitaria, tarjeta de residencia',
    certificate: 'certificado, informe',
    card: 'tarjeta',
    unrelated:
      'anterior, previo, último, pago, prima, recibo, audiograma, caducado, caducada, cancelación, preaviso, antiguo, antigua, previa, sustituye, examinador, médico examinador, del médico, facultativo, autorización, acreditación, colegiación, sello, mediador, corredor, tarjeta de crédito, tarjeta bancaria, tarjeta de pago, domiciliación, cargo, pagar, cuota, tasa, factura, oferta, presupuesto, descuento, promoción, tarifa, precio, condiciones generales, formulario, recurso, vacuna, gafas, electrocardiograma, lingüística, Dr, Dra, doctor, doctora, centro, escuela, clínica, vista, visión, oftalmológica, audiometría, analítica, pagada, pagado, abonada, cobro, plazo de pago, cupón, bono, código, fidelidad, suscripción, alquiler, acuerdo marco, convenio, reaseguro, siniestro, siniestros, reclamación, antecedentes, notario, firma electrónica, contraseña, campaña, homologación, conservación, conservarán, impresos, tratamiento, exención, presentado, presentada, aportado, aportada, adjuntos',
    otherPaper: 'vale regalo, billete, abono de temporada',
    flying: 'piloto, vuelo libre, vuelo',
    number: 'número, núm, n',
    otherNumber: 'DNI, NIF, CIF, NIE, teléfono, examinador, colegiado, sustituye',
    field:
      'nombre, apellidos, titular, domicilio, dirección, nacionalidad, limitaciones, observaciones, lugar, nivel, tomador, resultado, deportista, interesado, solicitante, paciente, categoría, modalidad, especialidad, actividad, firma',
    plain:
      'fecha, este, esta, es, son, será, tiene, su, los, para, con, actual, nuevo, nueva, datos, particulares, el, la, las, lo, un, una, y, o, en, por, que, se, está, están, estará, serán, tendrá, tienen, mantiene, mantendrá, conserva, permanece, permanecerá, sigue, seguirá, siendo, queda, ha, sido, presente, dicho, dicha, mismo, misma, sus, tu, le, nuestro, aún, solo, tanto, plena, automáticamente, dd, aaaa, detalles, información, generales, tipo, documento, contratada, contratadas, dos, tres, cinco, puede, pueden, podrá, podrán, debe, autorizado, ejercer, ejercerse, plazo',
    endOfMonth: 'fin de, final de, finales de',
    months: 'mes, meses, mesos',
    years: 'año, años, anys',
  },
};
